import { buildRegistration, buildSessionCreate } from '../../testing/recordChanges';
import { startTestServer } from '../../testing/testServer';
import { createBackup, waitForUncommittedBatch } from './support/database';
import { fetchServerRecords, setUpServer, signInAgain, syncPhones } from './support/facility';

const { server, startPhones } = setUpServer();

describe('after a backup is restored', () => {
  let first, second, pregnancy, session, restoreBackup;

  beforeEach(async () => {
    [first, second] = await startPhones(2);
    const registration = buildRegistration();
    pregnancy = registration[1];
    session = buildSessionCreate(pregnancy.id);
    await first.app.saveChanges([...registration, session]);
    await amendSession('Before the backup');
    await syncPhones(first, second);
    restoreBackup = createBackup(server.databaseUrl);
    await amendSession('After the backup');
    await syncPhones(first, second);
  });

  const amendSession = (notes) => first.updateRecord(session.id, { notes }, notes);

  async function expectAmendments(...laterReasons) {
    await syncPhones(first, second);
    const reasons = second.app.getRecord(session.id).amendments.map(({ reason }) => reason);
    expect(reasons).toEqual(['Before the backup', 'After the backup', ...laterReasons]);
    expect(first.episodes).toEqual(second.episodes);
  }

  test('the lost operations are replayed once, before the pending ones', async () => {
    await amendSession('Pending');

    restoreBackup();

    await expectAmendments('Pending');
  });

  test('the lost operations are replayed although she signed out in between', async () => {
    await first.app.signOut();

    restoreBackup();
    await signInAgain(first);

    await expectAmendments();
  });

  test('a recovery that is killed at ever later writes loses nothing', async () => {
    restoreBackup();

    for (let writeCount = 0; writeCount < 10; writeCount += 1) {
      first.writeCountUntilKill = writeCount;
      await first.runUntilKilled(first.app.syncNow);
      await first.startApp();
    }

    await expectAmendments();
  });

  test("a session that is replayed before a colleague's patient is stored after her", async () => {
    const [lostPatient, lostPregnancy] = buildRegistration();
    await first.app.saveChanges([lostPatient, lostPregnancy]);
    await syncPhones(first, second);
    await second.app.saveChanges([buildSessionCreate(lostPregnancy.id)]);
    await second.syncOrThrow();

    restoreBackup();
    await syncPhones(second, first);

    expect(await fetchServerRecords(first, 'session')).toHaveLength(2);
  });
});

test('killing the server in the middle of a batch loses and duplicates nothing', async () => {
  const { databaseUrl } = server;
  let apiProcess = await startTestServer({ databaseUrl });
  try {
    const [phone] = await startPhones(1, apiProcess);
    const changes = Array.from({ length: 100 }, () => buildRegistration()).flat();
    await phone.app.saveChanges(changes);

    const killServer = () => waitForUncommittedBatch(databaseUrl).then(apiProcess.stop);
    await Promise.all([phone.app.syncNow(), killServer()]);
    expect(phone.syncState).toMatchObject({ pendingCount: 200, lastError: { code: 'network' } });
    apiProcess = await startTestServer({ databaseUrl, port: new URL(phone.apiUrl).port });
    await phone.syncOrThrow();

    const records = await fetchServerRecords(phone);
    expect(records.map(({ id }) => id)).toEqual(changes.map(({ id }) => id));
  } finally {
    await apiProcess.stop();
  }
});
