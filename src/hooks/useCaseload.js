import { getCaseload } from '../store/caseload';
import { useClockStore } from '../store/clockStore';
import { useCurrentEpisodes } from './useEpisodes';

/**
 * Returns `[{ episode, assessment }]` for every patient's current episode, archived and closed
 * ones included. A clock tick causes a render only when an assessment changes.
 */
export function useCaseload() {
  const episodes = useCurrentEpisodes();
  return useClockStore((clock) => getCaseload(episodes, clock));
}
