import { isEarlier, toCalendarDate } from '../calendarDates';
import { getPregnancyStartDate } from '../gestation';
import { listValidSessions } from '../measurements';

/** Returns `{ field, code }` for each `[field, code, isViolated]` whose `isViolated` is truthy. */
export function collectErrors(checks) {
  return checks.filter(([, , isViolated]) => isViolated).map(([field, code]) => ({ field, code }));
}

/** Returns whether both instants are present and `instant` is the earlier one. */
export function isPresentAndEarlier(instant, otherInstant) {
  return instant != null && otherInstant != null && isEarlier(instant, otherInstant);
}

/** Returns whether the calendar `date` precedes EDD - 280 days. */
export function isBeforePregnancy(date, pregnancy) {
  const startDate = getPregnancyStartDate(pregnancy);
  return startDate !== null && date < startDate;
}

/** Returns whether `instant` follows the pregnancy's `end`. An outcome is compared by date. */
export function isAfterEnd(instant, end, timeZone) {
  return end.deliveredAt
    ? isEarlier(end.deliveredAt, instant)
    : toCalendarDate(instant, timeZone) > end.endedOn;
}

/** Returns the errors on `field` if the pregnancy's end became `end`, which may be null. */
export function findEndErrors(field, end, { sessions, timeZone }) {
  const hasLaterSession = (type) =>
    listValidSessions(sessions, type).some(({ date }) => end && isAfterEnd(date, end, timeZone));
  const hasEarlierPnc = listValidSessions(sessions, 'PNC').some(
    ({ date }) => !end || isEarlier(date, end.endedAt),
  );
  return collectErrors([
    [field, 'before_last_anc', hasLaterSession('ANC')],
    [field, 'before_admission', hasLaterSession('INC')],
    [field, 'pnc_exists', hasEarlierPnc],
  ]);
}

/** Returns the value at a dotted `field` path, in which an array item is named by its id. */
function readField(content, field) {
  return (
    field
      .split('.')
      .reduce(
        (node, key) => (Array.isArray(node) ? node.find(({ id }) => id === key) : node?.[key]),
        content,
      ) ?? null
  );
}

/**
 * Returns the errors of `content` that the `stored` record does not have with the same value.
 * Time or a redating can invalidate a stored value; it is refused only when it is edited.
 */
export function findIntroducedErrors(content, stored, findErrors) {
  const storedErrors = stored ? findErrors(stored) : [];
  return findErrors(content).filter(
    ({ field, code }) =>
      !storedErrors.some((error) => error.field === field && error.code === code) ||
      readField(content, field) !== readField(stored, field),
  );
}
