import { getRelativeDate, getInstantHoursAgo } from '../../testing/relativeDates';
import { buildCreate, buildRegistration, buildSessionCreate } from '../../testing/recordChanges';
import { signInOffline } from '../../testing/testSignIn';
import {
  findPatientByNik,
  getEpisode,
  getPatientEpisodes,
  getRecord,
  saveChanges,
  useRecordsStore,
} from './recordsStore';

const getCurrentEpisodes = () => useRecordsStore.getState().currentEpisodes;

let platform, account, patient, pregnancy;

beforeEach(async () => {
  ({ platform, account } = await signInOffline());
  [patient, pregnancy] = buildRegistration({ address: 'Dusun Krajan' });
  await saveChanges([patient, pregnancy]);
});

async function saveSession(fields, type) {
  const session = buildSessionCreate(pregnancy.id, fields, type);
  await saveChanges([session]);
  return getRecord(session.id);
}

test('a pending patient has the metadata and the defaults of a stored one', () => {
  expect(getRecord(patient.id)).toMatchObject({
    recordType: 'patient',
    patientId: patient.id,
    ownerId: account.user.id,
    createdBy: account.user.id,
    archived: false,
    isPending: true,
    needsAttention: false,
    syncErrors: [],
  });
});

test('a create that is saved twice at once makes one session', async () => {
  const session = buildSessionCreate(pregnancy.id);

  await Promise.all([saveChanges([session]), saveChanges([session])]);

  expect(getEpisode(pregnancy.id).sessions).toMatchObject([{ amendments: [] }]);
});

test('an update that is saved twice at once makes one amendment', async () => {
  const record = await saveSession();
  const change = { record, content: { fields: { weightKg: 61 } }, reason: 'Typo' };

  await Promise.all([saveChanges([change]), saveChanges([change])]);

  expect(getRecord(record.id).amendments).toMatchObject([
    { reason: 'Typo', changes: [{ field: 'fields.weightKg', previous: 60, value: 61 }] },
  ]);
});

test('an update without a difference writes nothing', async () => {
  platform.keyValueStore.beforeWrite = jest.fn();

  await saveChanges([
    { record: getRecord(patient.id), content: { ...patient.content, phone: null } },
  ]);

  expect(platform.keyValueStore.beforeWrite).not.toHaveBeenCalled();
});

test('null clears a field', async () => {
  await saveChanges([{ record: getRecord(patient.id), content: { address: null } }]);

  expect(getRecord(patient.id)).not.toHaveProperty('address');
});

test('a key that is missing from fields is cleared', async () => {
  const record = await saveSession({ weightKg: 60, hbGdl: 11 });

  await saveChanges([{ record, content: { fields: { hbGdl: 11 } }, reason: 'Not weighed' }]);

  expect(getRecord(record.id).fields).toEqual({ hbGdl: 11 });
});

test('observations from two forms opened together are both kept, in time order', async () => {
  const record = await saveSession({}, 'INC');
  const later = { id: 'a', observedAt: getInstantHoursAgo(1), dilationCm: 6 };
  const earlier = { id: 'b', observedAt: getInstantHoursAgo(3), dilationCm: 4 };

  await saveChanges([{ record, content: { fields: { observations: [later] } } }]);
  await saveChanges([{ record, content: { fields: { observations: [earlier] } } }]);

  expect(getRecord(record.id).fields.observations).toEqual([earlier, later]);
});

test('a save to a full store rejects and shows none of its records', async () => {
  platform.keyValueStore.capacity = platform.keyValueStore.getUsedSize();

  await expect(saveChanges(buildRegistration())).rejects.toThrow('full');

  expect(getCurrentEpisodes()).toHaveLength(1);
});

test('a save replaces only the episode of its patient, at the same index', async () => {
  await saveChanges(buildRegistration());
  const before = getCurrentEpisodes();

  await saveSession();

  const after = getCurrentEpisodes();
  expect(after[0]).not.toBe(before[0]);
  expect(after[0].patient).toBe(before[0].patient);
  expect(after[1]).toBe(before[1]);
});

test('a deleted visit is not in its episode', async () => {
  const dueAt = getInstantHoursAgo(-24);
  const visit = buildCreate('visit', { pregnancyId: pregnancy.id, dueAt, kind: 'ANC' });
  await saveChanges([visit]);

  const content = { deletedAt: getInstantHoursAgo(0) };
  await saveChanges([{ record: getRecord(visit.id), content }]);

  expect(getEpisode(pregnancy.id).visits).toEqual([]);
});

describe('with a closed pregnancy that was registered later', () => {
  let closedPregnancy;

  beforeEach(async () => {
    const dates = { registeredOn: getRelativeDate(-2), closedOn: getRelativeDate(-1) };
    closedPregnancy = buildCreate('pregnancy', { ...pregnancy.content, ...dates });
    await saveChanges([closedPregnancy]);
  });

  test('the current episode is the open pregnancy', () => {
    expect(getCurrentEpisodes()).toEqual([getEpisode(pregnancy.id)]);
  });

  test("the patient's episodes are newest first", () => {
    const pregnancyIds = getPatientEpisodes(patient.id).map((episode) => episode.pregnancy.id);

    expect(pregnancyIds).toEqual([closedPregnancy.id, pregnancy.id]);
  });
});

test('a patient without a pregnancy has no episode but is found by NIK', async () => {
  const [otherPatient] = buildRegistration();

  await saveChanges([otherPatient]);

  expect(getCurrentEpisodes()).toHaveLength(1);
  expect(findPatientByNik(otherPatient.content.nik).id).toBe(otherPatient.id);
});
