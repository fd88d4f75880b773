import { addDays, countDays, toCalendarDate } from './calendarDates';

export const EDD_GA_DAYS = 280;
export const TERM_GA_DAYS = 259;
export const DOCTOR_REVIEW_GA_DAYS = 287;
export const SEROTINUS_GA_DAYS = 294;

/** The first day of each trimester. The national programme splits at 12 and 24 weeks. */
export const TRIMESTER_START_DAYS = [0, 91, 175];

/** Returns the estimated delivery date, or null without `lmp` and `eddOverride`. */
export function getEdd({ lmp, eddOverride }) {
  return eddOverride ?? (lmp ? addDays(lmp, EDD_GA_DAYS) : null);
}

/** Returns the calendar date on which `pregnancy` reaches `gaDays`, or null if it is undated. */
export function getDateAtGaDays(pregnancy, gaDays) {
  const edd = getEdd(pregnancy);
  return edd && addDays(edd, gaDays - EDD_GA_DAYS);
}

/** Returns EDD - 280 days, or null if the pregnancy is undated. */
export function getPregnancyStartDate({ lmp, eddOverride }) {
  return eddOverride ? addDays(eddOverride, -EDD_GA_DAYS) : (lmp ?? null);
}

/** Returns the gestational age in days on the calendar `date`, or null if undated. */
export function getGaDays(pregnancy, date) {
  const startDate = getPregnancyStartDate(pregnancy);
  return startDate ? countDays(startDate, date) : null;
}

/** Returns the gestational age in days at `instant`, such as a session's `date`. */
export function getGaDaysAt(pregnancy, instant, timeZone) {
  return getGaDays(pregnancy, toCalendarDate(instant, timeZone));
}

/** Returns 'preterm', 'term' or 'serotinus', or null for an unknown `gaDays`. */
export function getGaCategory(gaDays) {
  if (gaDays == null) return null;
  if (gaDays < TERM_GA_DAYS) return 'preterm';
  return gaDays < SEROTINUS_GA_DAYS ? 'term' : 'serotinus';
}

/** Returns 1, 2 or 3, or null for an unknown `gaDays`. */
export function getTrimester(gaDays) {
  if (gaDays == null) return null;
  if (gaDays < TRIMESTER_START_DAYS[1]) return 1;
  return gaDays < TRIMESTER_START_DAYS[2] ? 2 : 3;
}
