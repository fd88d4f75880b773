// The two hours of observation after a birth, in which her status is already postnatal.
import { listValidSessions } from './measurements';
import { listDueObservations } from './partograph';

/** The observation can cross midnight, so it can last into postnatal day 1. */
export function hasRecentBirth({ status, postnatalDay }) {
  return status === 'postnatal' && postnatalDay <= 1;
}

/** Returns the INC session that has a delivery and still expects an observation at `now`. */
export function findObservedBirth({ sessions }, now) {
  return listValidSessions(sessions, 'INC').find(
    (session) => session.fields.deliveredAt && listDueObservations(session, now).length > 0,
  );
}
