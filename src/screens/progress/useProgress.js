import { useMemo } from 'react';

import { computeProgress } from '../../domain/progress';
import { useClockStore } from '../../store/clockStore';

export function useProgress(episode) {
  const clock = useClockStore();
  return useMemo(() => computeProgress(episode, clock), [episode, clock]);
}
