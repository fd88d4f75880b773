import { useMemo } from 'react';

import { findLateItems, listAgendaDays } from '../domain/agenda';
import { summarizeHome } from '../domain/homeSummary';
import { useClockStore } from '../store/clockStore';
import { useScope } from '../store/scopeStore';
import { useCaseload } from './useCaseload';

/** Returns `selectData(caseload, clock, ownerId)` for the selected scope. */
function useScopedSelector(selectData) {
  const caseload = useCaseload();
  const clock = useClockStore();
  const { ownerId } = useScope();
  return useMemo(
    () => selectData(caseload, clock, ownerId),
    [selectData, caseload, clock, ownerId],
  );
}

export const useHomeSummary = () => useScopedSelector(summarizeHome);

export const useLateItems = () => useScopedSelector(findLateItems);

/** Returns `listAgendaDays` of the selected scope. */
export function useAgendaDays({ startsOn, endsOn }) {
  const caseload = useCaseload();
  const timeZone = useClockStore((clock) => clock.timeZone);
  const { ownerId } = useScope();
  return useMemo(
    () => listAgendaDays(caseload, { startsOn, endsOn, timeZone, ownerId }),
    [caseload, startsOn, endsOn, timeZone, ownerId],
  );
}
