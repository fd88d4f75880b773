import { buildEpisodes, selectCurrentEpisode } from './episodes';
import { isEqual } from './recordContent';

const EMPTY_ENTRY = { records: [], episodes: [] };

const reuseIfEqual = (previous, next) => (previous && isEqual(previous, next) ? previous : next);

/** Holds the visible records and their episodes. An unchanged object keeps its identity. */
export function createRecordIndex() {
  const entriesByPatientId = new Map();
  const recordsById = new Map();
  // A Map keeps insertion order, so a patient keeps her index in the list.
  const currentEpisodesByPatientId = new Map();

  const getEntry = (patientId) => entriesByPatientId.get(patientId) ?? EMPTY_ENTRY;

  function getEpisode(pregnancyId) {
    const { episodes } = getEntry(recordsById.get(pregnancyId)?.patientId);
    return episodes.find((episode) => episode.pregnancy.id === pregnancyId);
  }

  function setPatientRecords(patientId, nextRecords) {
    const previous = getEntry(patientId);
    const records = nextRecords.map((record) => reuseIfEqual(recordsById.get(record.id), record));
    const nextEpisodes = buildEpisodes(records).map((episode) =>
      reuseIfEqual(getEpisode(episode.pregnancy.id), episode),
    );
    const episodes = reuseIfEqual(previous.episodes, nextEpisodes);

    previous.records.forEach((record) => recordsById.delete(record.id));
    records.forEach((record) => recordsById.set(record.id, record));
    entriesByPatientId.set(patientId, { records, episodes });
    if (episodes.length === 0) currentEpisodesByPatientId.delete(patientId);
    else currentEpisodesByPatientId.set(patientId, selectCurrentEpisode(episodes));
  }

  return {
    setPatientRecords,
    getEpisode,
    getRecord: (id) => recordsById.get(id),
    getPatientEpisodes: (patientId) => getEntry(patientId).episodes,
    listPatientIds: () => Array.from(entriesByPatientId.keys()),
    listCurrentEpisodes: () => Array.from(currentEpisodesByPatientId.values()),
  };
}
