import { toCalendarDate } from './calendarDates';
import { getPregnancyEnd } from './pregnancyStatus';
import { collectErrors, isBeforePregnancy } from './validation/ruleErrors';

/** Returns `newborn` without APGAR scores if it is stillborn. */
export function normalizeNewborn(newborn) {
  return newborn.status === 'stillborn' ? { ...newborn, apgar1: null, apgar5: null } : newborn;
}

/** Returns `outcome` with only the details that its `type` has. A form keeps hidden values. */
export function normalizeOutcome(outcome) {
  if (outcome.type === 'miscarriage') return { ...outcome, deliveryMode: null, newborns: null };
  const overrides = outcome.type === 'stillbirth' && { status: 'stillborn' };
  const newborns = outcome.newborns.map((newborn) =>
    normalizeNewborn({ ...newborn, ...overrides }),
  );
  return { ...outcome, newborns };
}

/** Returns the `[{ field, code }]` of a live birth whose newborns are all stillborn. */
export function findOutcomeTypeErrors({ type, newborns }) {
  const isViolated = type === 'live_birth' && newborns.every(({ status }) => status !== 'live');
  return collectErrors([['outcome.type', 'live_newborn_required', isViolated]]);
}

/** Returns the `[{ field, code }]` of closing the pregnancy of `episode` on `closedOn`. */
export function findClosureErrors(closedOn, { episode, today, timeZone }) {
  const sessionDates = episode.sessions
    .filter(({ voided }) => !voided)
    .map(({ date }) => toCalendarDate(date, timeZone));
  const careDates = sessionDates.concat(getPregnancyEnd(episode, timeZone)?.endedOn ?? []);
  return collectErrors([
    ['closedOn', 'future_date', closedOn > today],
    ['closedOn', 'before_pregnancy', isBeforePregnancy(closedOn, episode.pregnancy)],
    ['closedOn', 'before_last_care', careDates.some((date) => closedOn < date)],
  ]);
}
