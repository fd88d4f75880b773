/**
 * The actions of the property test. Each takes a step with its `phone`, and returns nothing or
 * `{ key, checkServer }` for a save: `checkServer(records)` asserts that the server has it
 * exactly once, and a later save with the same `key` supersedes it.
 */
import { getInstantHoursAgo } from '../../../testing/relativeDates';
import { randomUUID } from 'node:crypto';

import { buildRegistration, buildSessionCreate } from '../../../testing/recordChanges';

const SHARED_NIK = '3201000000000001';
const INVALID_HB_GDL = 25;

const selectValue = (values, choice) => values[choice % values.length];

function expectOneRecord(key, isMatch) {
  return { key, checkServer: (records) => expect(records.filter(isMatch)).toHaveLength(1) };
}

async function registerPatient({ phone, choice, stepIndex }) {
  const usesSharedNik = choice % 2 === 1 && !phone.app.findPatientByNik(SHARED_NIK);
  const name = `Patient ${stepIndex}`;
  const [patient, pregnancy] = buildRegistration({
    name,
    ...(usesSharedNik && { nik: SHARED_NIK }),
  });
  await phone.app.saveChanges([patient, pregnancy]);
  return expectOneRecord(patient.id, (record) => record.nik === patient.content.nik);
}

/** Each phone edits its own field, so the server must end with that phone's last value. */
async function editPatient({ phone, phoneIndex, choice, stepIndex }) {
  const patients = phone.episodes.map((episode) => episode.patient);
  const patient = selectValue(
    patients.filter(({ nik }) => nik !== SHARED_NIK),
    choice,
  );
  if (!patient) return;
  const field = ['name', 'address', 'husbandName'][phoneIndex];
  const value = `Value ${stepIndex}`;
  await phone.updateRecord(patient.id, { [field]: value });
  return expectOneRecord(`${patient.id}.${field}`, (record) => record[field] === value);
}

async function addSession({ phone, choice, stepIndex }) {
  const episode = selectValue(phone.episodes, choice);
  if (!episode) return;
  const complaints = `Complaint ${stepIndex}`;
  const hbGdl = choice % 5 === 4 ? INVALID_HB_GDL : 11;
  await phone.app.saveChanges([buildSessionCreate(episode.pregnancy.id, { hbGdl, complaints })]);
  return expectOneRecord(complaints, (record) => record.fields?.complaints === complaints);
}

/** All phones amend the same field, which produces conflicts. */
async function amendSession({ phone, choice, stepIndex }) {
  const sessions = phone.episodes
    .flatMap((episode) => episode.sessions)
    .filter(({ type, fields }) => type === 'ANC' && fields.hbGdl !== INVALID_HB_GDL);
  const session = selectValue(sessions, choice);
  if (!session) return;
  const notes = `Note ${stepIndex}`;
  // The reason identifies the amendment, whose id changes when a conflict is resolved.
  await phone.updateRecord(session.id, { notes }, notes);
  function checkServer(records) {
    const { amendments } = records.find(({ id }) => id === session.id);
    expect(amendments.filter(({ reason }) => reason === notes)).toMatchObject([
      { changes: [{ field: 'notes', value: notes }] },
    ]);
  }
  return { key: notes, checkServer };
}

/** The first observation that a phone knows of starts the labour, which produces duplicates. */
async function addObservation({ phone, choice }) {
  const episode = selectValue(phone.episodes, choice);
  if (!episode) return;
  const observation = { id: randomUUID(), observedAt: getInstantHoursAgo(1), fhrBpm: 140 };
  const labour = episode.sessions.find((session) => session.type === 'INC');
  const fields = { observations: [...(labour?.fields.observations ?? []), observation] };
  if (labour) await phone.updateRecord(labour.id, { fields });
  else await phone.app.saveChanges([buildSessionCreate(episode.pregnancy.id, fields, 'INC')]);
  return expectOneRecord(observation.id, (record) =>
    record.fields?.observations?.some(({ id }) => id === observation.id),
  );
}

/** Decides one item that needs attention, always in the way that keeps the midwife's data. */
async function resolveAttentionItem({ phone, choice }) {
  const item = selectValue(phone.syncState.attentionItems, choice);
  if (item?.kind === 'duplicate') {
    await phone.app.confirmDuplicate(item.id);
  } else if (item?.kind === 'conflict') {
    const choices = Object.fromEntries(item.conflicts.map(({ field }) => [field, 'local']));
    await phone.app.resolveConflict(item.id, choices, 'Conflict resolved');
  } else if (item) {
    expect(item.errors).toEqual([{ field: 'fields.hbGdl', code: 'out_of_range' }]);
    await phone.updateRecord(item.recordId, { fields: { ...item.record.fields, hbGdl: 11 } });
  }
}

export const userActions = {
  registerPatient,
  editPatient,
  addSession,
  amendSession,
  addObservation,
  resolveAttentionItem,
  syncNow: ({ phone }) => phone.app.syncNow(),
};
