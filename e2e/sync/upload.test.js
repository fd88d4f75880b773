import { buildRegistration, buildSessionCreate } from '../../testing/recordChanges';
import { limitToUploads, requestFaults, throwHttpError } from '../../testing/requestFaults';
import { waitForState } from '../../testing/waitForState';
import { fetchServerRecords, setUpServer } from './support/facility';

const { startPhones } = setUpServer();
let phone, patient, pregnancy;

beforeEach(async () => {
  [phone] = await startPhones(1);
  [patient, pregnancy] = buildRegistration({ phone: '0812 3456 7890' });
  await phone.app.saveChanges([patient, pregnancy]);
});

const buildSession = (hbGdl) => buildSessionCreate(pregnancy.id, { hbGdl });

async function fetchHbValues() {
  const sessions = await fetchServerRecords(phone, 'session');
  return sessions.map((session) => session.fields.hbGdl);
}

const getAttentionItemId = () => phone.syncState.attentionItems[0].id;

test('a reconnect uploads the queue', async () => {
  phone.platform.network.setIsOnline(true);

  await waitForState(phone.app.useSyncStore, (state) => state.lastSyncedAt);

  expect(phone.episodes).toMatchObject([{ isPending: false }]);
});

test('a phone number edited while the create is in flight is pending until its own result', async () => {
  const edit = { phone: '+6281311112222' };
  const patientsAtUpload = [];
  phone.handleRequest = limitToUploads(async (config, send) => {
    if (patientsAtUpload.length === 0) await phone.updateRecord(patient.id, edit);
    patientsAtUpload.push(phone.app.getRecord(patient.id));
    return send(config);
  });

  await phone.syncOrThrow();

  expect(patientsAtUpload[1]).toMatchObject({ ...edit, revision: 1, isPending: true });
  expect(phone.app.getRecord(patient.id)).toMatchObject({ ...edit, isPending: false });
  expect(await fetchServerRecords(phone, 'patient')).toMatchObject([edit]);
});

test('450 queued operations are all sent, and the sync is complete only at zero', async () => {
  for (let count = 2; count < 450; count += 2) await phone.app.saveChanges(buildRegistration());
  const states = [];
  phone.app.useSyncStore.subscribe((state) => states.push(state));

  await phone.syncOrThrow();

  expect(await fetchServerRecords(phone)).toHaveLength(450);
  expect(states.find((state) => state.lastSyncedAt || !state.isSyncing).pendingCount).toBe(0);
});

test('three retries after lost responses store one session with one version', async () => {
  await phone.app.saveChanges([buildSession(11)]);
  phone.handleRequest = limitToUploads(requestFaults.loseResponse);
  for (let count = 0; count < 3; count += 1) await phone.app.syncNow();
  phone.handleRequest = requestFaults.deliverRequest;

  await phone.syncOrThrow();

  const sessions = await fetchServerRecords(phone, 'session');
  expect(sessions).toMatchObject([{ revision: 3, amendments: [] }]);
});

test('two offline amendments are two versions', async () => {
  const session = buildSession(11);
  await phone.app.saveChanges([session]);
  await phone.updateRecord(session.id, { fields: { hbGdl: 10 } }, 'Typo');
  await phone.updateRecord(session.id, { fields: { hbGdl: 9 } }, 'Lab result');

  await phone.syncOrThrow();

  const [{ amendments }] = await fetchServerRecords(phone, 'session');
  expect(amendments).toMatchObject([{ reason: 'Typo' }, { reason: 'Lab result' }]);
});

test('an operation that makes the body too large holds back no other', async () => {
  const largeSession = buildSession(9);
  await phone.app.saveChanges([largeSession, buildSession(12)]);
  phone.handleRequest = limitToUploads((config, send) =>
    config.data.includes(largeSession.id) ? throwHttpError(config, 413) : send(config),
  );

  await phone.syncOrThrow();

  expect(await fetchHbValues()).toEqual([12]);
  expect(phone.syncState.attentionItems).toMatchObject([{ recordId: largeSession.id }]);
});

describe('of three sessions, the second with Hb 25', () => {
  let invalidSession;

  beforeEach(async () => {
    invalidSession = buildSession(25);
    await phone.app.saveChanges([buildSession(11), invalidSession, buildSession(12)]);
    await phone.syncOrThrow();
  });

  test('the first and third are stored', async () => {
    expect(await fetchHbValues()).toEqual([11, 12]);
  });

  test('the second keeps its field error after a restart', async () => {
    await phone.startApp();

    expect(phone.app.getRecord(invalidSession.id)).toMatchObject({
      needsAttention: true,
      syncErrors: [{ field: 'fields.hbGdl', code: 'out_of_range' }],
    });
  });

  test('the second is listed as pending under its patient', () => {
    expect(phone.app.listPendingRecords()).toMatchObject([
      { patient: { id: patient.id }, records: [{ recordId: invalidSession.id }] },
    ]);
  });

  test('the second is stored after its correction', async () => {
    await phone.updateRecord(invalidSession.id, { fields: { hbGdl: 12.5 } });

    await phone.syncOrThrow();

    expect(await fetchHbValues()).toEqual([11, 12, 12.5]);
  });
});

test('an amendment that was rejected for its missing reason is corrected by the reason', async () => {
  const session = buildSession(11);
  await phone.app.saveChanges([session]);
  await phone.updateRecord(session.id, { fields: { hbGdl: 10 } });
  await phone.syncOrThrow();

  await phone.updateRecord(session.id, {}, 'Typo');
  await phone.syncOrThrow();

  expect(await fetchHbValues()).toEqual([10]);
});

describe('a rejected patient with a pregnancy and a session', () => {
  let rejectedPatient;

  beforeEach(async () => {
    const registration = buildRegistration({ heightCm: 15 });
    [rejectedPatient] = registration;
    await phone.app.saveChanges([...registration, buildSessionCreate(registration[1].id)]);
    await phone.syncOrThrow();
  });

  test('is one attention item that holds back three records', () => {
    expect(phone.syncState).toMatchObject({
      pendingCount: 3,
      attentionItems: [{ kind: 'rejected', recordId: rejectedPatient.id }],
    });
  });

  test('is sent before her descendants after a correction', async () => {
    await phone.updateRecord(rejectedPatient.id, { heightCm: 150 });

    await phone.syncOrThrow();

    expect(await fetchServerRecords(phone)).toHaveLength(5);
  });

  test('is pending again after a retry', async () => {
    await phone.app.retryItem(getAttentionItemId());

    expect(phone.syncState).toMatchObject({ pendingCount: 3, attentionItems: [] });
  });

  test('lists her descendants before a discard', () => {
    const records = phone.app.listRecordsToDiscard(getAttentionItemId());

    expect(records.map((record) => record.recordType)).toEqual(['patient', 'pregnancy', 'session']);
  });

  test('is discarded with her descendants', async () => {
    await phone.app.discardItem(getAttentionItemId());

    expect(phone.syncState.pendingCount).toBe(0);
    expect(phone.episodes).toMatchObject([{ patient: { id: patient.id } }]);
  });
});
