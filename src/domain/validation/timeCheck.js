// The form of a new record proposes the time at which it opened. Its value `timeCheck` limits how
// long that time is trusted, so that an abandoned form or draft cannot misdate a later measurement.
import { addMinutes, isEarlier } from '../calendarDates';

/** `labour` is under the shortest observation interval. `session` allows for a long examination. */
export const TIME_VALIDITY_MINUTES = { labour: 10, session: 60 };

export function createTimeCheck(now, validityMinutes) {
  return { validityMinutes, expiresAt: addMinutes(now, validityMinutes) };
}

/** `timeCheck` is absent in the form of a stored record. */
export function isTimeStale(timeCheck, now) {
  return Boolean(timeCheck) && isEarlier(timeCheck.expiresAt, now);
}
