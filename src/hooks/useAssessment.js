import { getAssessment } from '../store/caseload';
import { useClockStore } from '../store/clockStore';

/** Returns the current assessment of `episode`, or null without one. */
export function useAssessment(episode) {
  return useClockStore((clock) => (episode ? getAssessment(episode, clock) : null));
}
