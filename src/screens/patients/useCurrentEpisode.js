import { usePatientEpisodes } from '../../hooks/useEpisodes';
import { selectCurrentEpisode } from '../../services/records/episodes';

/** Returns the episode of the patient's open pregnancy, else her latest one, else undefined. */
export function useCurrentEpisode(patientId) {
  return selectCurrentEpisode(usePatientEpisodes(patientId));
}
