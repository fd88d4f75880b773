import { getRelativeDate, getInstantHoursAgo } from '../../testing/relativeDates';
import { randomUUID } from 'node:crypto';

import { buildRegistration, buildSessionCreate } from '../../testing/recordChanges';
import { waitForState } from '../../testing/waitForState';
import { fetchServerRecords, setUpServer, syncPhones } from './support/facility';

const { startPhones } = setUpServer();
let first, second;

beforeEach(async () => {
  [first, second] = await startPhones(2);
});

const getAttentionItem = () => second.syncState.attentionItems[0];

describe('two midwives who edit one record offline', () => {
  let patient, session, labour;

  beforeEach(async () => {
    const registration = buildRegistration();
    [patient] = registration;
    session = buildSessionCreate(registration[1].id, { bpSys: 120, bpDia: 80 });
    labour = buildSessionCreate(registration[1].id, {}, 'INC');
    await first.app.saveChanges([...registration, session, labour]);
    await syncPhones(first, second);
  });

  async function editOnBothPhones({ id }, firstContent, secondContent) {
    await first.updateRecord(id, firstContent, 'First reason');
    await second.updateRecord(id, secondContent, 'Second reason');
    await syncPhones(first, second);
  }

  test('keep both edits of different fields', async () => {
    await editOnBothPhones(patient, { address: 'Krajan' }, { husbandName: 'Budi' });

    expect(first.episodes[0].patient).toMatchObject({ address: 'Krajan', husbandName: 'Budi' });
  });

  test('keep both labour observations', async () => {
    const later = { id: randomUUID(), observedAt: getInstantHoursAgo(1), dilationCm: 7 };
    const earlier = { id: randomUUID(), observedAt: getInstantHoursAgo(4), dilationCm: 4 };

    await editOnBothPhones(
      labour,
      { fields: { observations: [later] } },
      { fields: { observations: [earlier] } },
    );

    expect(first.app.getRecord(labour.id).fields.observations).toEqual([earlier, later]);
  });

  test('get a conflict with both values and the author for the same field', async () => {
    await editOnBothPhones(patient, { address: 'Krajan' }, { address: 'Sukamaju' });

    expect(getAttentionItem().conflicts).toEqual([
      {
        field: 'address',
        localValue: 'Sukamaju',
        serverValue: 'Krajan',
        updatedBy: first.authState.account.user.id,
        updatedAt: expect.any(String),
      },
    ]);
  });

  test.each([
    ['local', 'Sukamaju'],
    ['server', 'Krajan'],
  ])('store the %s value that she picks, with her other changes', async (choice, address) => {
    await editOnBothPhones(patient, { address: 'Krajan' }, { address: 'Sukamaju', heightCm: 150 });

    await second.app.resolveConflict(getAttentionItem().id, { address: choice });
    await syncPhones(second, first);

    expect(first.episodes[0].patient).toMatchObject({ address, heightCm: 150 });
  });

  test('never mix the systolic of one with the diastolic of the other', async () => {
    const fields = { bpSys: 120, bpDia: 95 };
    await editOnBothPhones(session, { fields: { bpSys: 150, bpDia: 80 } }, { fields });

    await second.app.resolveConflict(getAttentionItem().id, { 'fields.bpSys': 'local' });
    await syncPhones(second, first);

    expect(first.app.getRecord(session.id).fields).toEqual(fields);
  });

  test('learn of a new colleague from her first change', async () => {
    await editOnBothPhones(patient, {}, { address: 'Krajan' });

    await waitForState(first.app.useAuthStore, (state) => state.account.members.length > 1);

    const memberIds = first.authState.account.members.map((member) => member.id);
    expect(memberIds).toContain(second.authState.account.user.id);
  });
});

describe('two offline phones that register one NIK with a session each', () => {
  const nik = '3201014507950001';

  async function registerWithSession(phone, patientContent, pregnancyContent) {
    const [patient, pregnancy] = buildRegistration({ nik, ...patientContent }, pregnancyContent);
    await phone.app.saveChanges([patient, pregnancy, buildSessionCreate(pregnancy.id)]);
    await phone.syncOrThrow();
    return pregnancy.id;
  }

  async function confirmSameWoman() {
    await second.app.confirmDuplicate(getAttentionItem().id);
    await syncPhones(second, first);
  }

  beforeEach(() => registerWithSession(first));

  test('show the second midwife the existing patient', async () => {
    await registerWithSession(second);

    expect(getAttentionItem()).toMatchObject({
      kind: 'duplicate',
      existingRecord: first.episodes[0].patient,
    });
  });

  test('have one patient with two sessions after "same woman"', async () => {
    await registerWithSession(second);

    await confirmSameWoman();

    expect(await fetchServerRecords(first, 'patient')).toHaveLength(1);
    expect(first.episodes[0].sessions).toHaveLength(2);
    expect(second.episodes).toEqual(first.episodes);
  });

  test('find the merged episode by its old id after a restart', async () => {
    const pregnancyId = await registerWithSession(second);
    await confirmSameWoman();

    await second.startApp();

    expect(second.app.getEpisode(pregnancyId)).toEqual(first.episodes[0]);
  });

  test('get a conflict for a differing field but not for a field that only one filled', async () => {
    await registerWithSession(second, { name: 'Siti Aminah Putri', address: 'Krajan' });

    await confirmSameWoman();

    expect(getAttentionItem().conflicts).toMatchObject([{ field: 'name' }]);
  });

  test('ask separately about pregnancies whose due dates are months apart', async () => {
    await registerWithSession(second, {}, { lmp: getRelativeDate(-60) });

    await confirmSameWoman();

    expect(getAttentionItem()).toMatchObject({ kind: 'duplicate', recordType: 'pregnancy' });
  });
});

test('a create whose id the server has with another value is a resolvable conflict', async () => {
  const [patient] = buildRegistration();
  await first.app.saveChanges([patient]);
  await second.app.saveChanges([{ ...patient, content: { ...patient.content, name: 'Aminah' } }]);
  await syncPhones(first, second);

  await second.app.resolveConflict(getAttentionItem().id, { name: 'local' });
  await second.syncOrThrow();

  expect(await fetchServerRecords(first)).toMatchObject([{ name: 'Aminah' }]);
});
