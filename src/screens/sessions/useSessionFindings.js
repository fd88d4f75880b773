import { appendAbnormalValues } from '../../domain/abnormalValues';
import { listSessionFindings } from '../../domain/liveFindings';
import { useClockStore } from '../../store/clockStore';

/** Returns the abnormal values of the stored `session`; none when it is voided. */
export function useSessionFindings(session, episode) {
  const timeZone = useClockStore((clock) => clock.timeZone);
  if (session.voided) return [];
  return appendAbnormalValues(listSessionFindings(session, { episode, timeZone }), session.fields);
}
