import { getWaitingMinutes } from '../domain/consultations';
import { useClockStore } from '../store/clockStore';
import { useSyncStore } from '../store/syncStore';

/** Returns the minutes since `consultation` was requested, corrected for the phone's clock error. */
export function useWaitingMinutes(consultation) {
  const clockOffsetMs = useSyncStore((state) => state.clockOffsetMs);
  return useClockStore(({ now }) => getWaitingMinutes(consultation, now.getTime() + clockOffsetMs));
}
