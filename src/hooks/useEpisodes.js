import { getEpisode, getPatientEpisodes, useRecordsStore } from '../store/recordsStore';

/** Returns the episode of `pregnancyId`, or null. */
export const useEpisode = (pregnancyId) => useRecordsStore(() => getEpisode(pregnancyId));

/** Returns the patient's episodes, newest first. */
export const usePatientEpisodes = (patientId) =>
  useRecordsStore(() => getPatientEpisodes(patientId));

export const useCurrentEpisodes = () => useRecordsStore((state) => state.currentEpisodes);
