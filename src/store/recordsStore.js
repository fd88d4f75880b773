import { create } from 'zustand';

import { planSave } from '../services/records/planSave';
import { active, updateQueue } from './activeReplica';

const NO_EPISODES = [];

/**
 * `currentEpisodes` has one episode per patient: her open pregnancy, else her latest. An episode is
 * `{ patient, pregnancy, sessions, manualRisks, visits, referrals, ctgConclusions, isPending,
 * needsAttention }`. Its lists are in date order, and it keeps its identity until a record changes.
 */
export const useRecordsStore = create(() => ({
  isLoaded: false,
  loadError: null,
  currentEpisodes: NO_EPISODES,
}));

/** Returns the visible record of any type, or null. All lookups by id follow merge aliases. */
export const getRecord = (id) => active.replica?.getRecord(id) ?? null;

export function getEpisode(pregnancyId) {
  const { replica } = active;
  return replica?.index.getEpisode(replica.resolveId(pregnancyId)) ?? null;
}

/** Returns the patient's episodes, newest first. */
export function getPatientEpisodes(patientId) {
  const { replica } = active;
  return replica?.index.getPatientEpisodes(replica.resolveId(patientId)) ?? NO_EPISODES;
}

/** Returns the patient or null. It also finds a patient who has no pregnancy, and so no episode. */
export function findPatientByNik(nik) {
  const patientIds = active.replica?.index.listPatientIds() ?? [];
  return getRecord(patientIds.find((id) => getRecord(id)?.nik === nik));
}

/**
 * Queues `changes` atomically, and rejects when storage fails. A create is
 * `{ recordType, id, content }`, after the create of its parent. An update is
 * `{ record, content, reason }`: `record` is the record as the form opened it, and `content` holds
 * the top-level fields to set, where null clears a field and `fields` replaces a session's map.
 */
export const saveChanges = (changes) => updateQueue((replica) => planSave(replica, changes));
