import { addDays, toCalendarDate } from '../calendarDates';
import { EDD_GA_DAYS, getPregnancyStartDate } from '../gestation';
import { getPregnancyEnd } from '../pregnancyStatus';
import {
  collectErrors,
  findEndErrors,
  findIntroducedErrors,
  isBeforePregnancy,
} from './ruleErrors';

/** Returns the `[{ field, code }]` of saving `outcome`, or of removing it when it is null. */
export function findOutcomeErrors(outcome, { episode: { pregnancy, sessions }, now, timeZone }) {
  const end = getPregnancyEnd({ pregnancy: { outcome }, sessions }, timeZone);
  return [
    ...collectErrors([
      ['outcome.date', 'future_date', outcome && outcome.date > toCalendarDate(now, timeZone)],
      ['outcome.date', 'before_pregnancy', outcome && isBeforePregnancy(outcome.date, pregnancy)],
    ]),
    ...findEndErrors('outcome.date', end, { sessions, timeZone }),
  ];
}

function checkPregnancy(pregnancy, { episode, now, timeZone }) {
  const { eddOverride, lastBirthDate, outcome } = pregnancy;
  const today = toCalendarDate(now, timeZone);
  const startDate = getPregnancyStartDate(pregnancy);
  const futureChecks = ['registeredOn', 'lmp', 'lastBirthDate', 'closedOn'].map((field) => [
    field,
    'future_date',
    pregnancy[field] && pregnancy[field] > today,
  ]);
  const sessions = episode?.sessions ?? [];
  return [
    ...collectErrors([
      ...futureChecks,
      ['eddOverride', 'edd_out_of_range', eddOverride && eddOverride > addDays(today, EDD_GA_DAYS)],
      [
        'lastBirthDate',
        'birth_after_lmp',
        lastBirthDate && startDate && lastBirthDate >= startDate,
      ],
    ]),
    ...findOutcomeErrors(outcome, { episode: { pregnancy, sessions }, now, timeZone }),
  ];
}

/** Returns the `[{ field, code }]` of a pregnancy's content. `episode` is absent for a new one. */
export function findPregnancyErrors(pregnancy, context) {
  const stored = context.episode?.pregnancy;
  return findIntroducedErrors(pregnancy, stored, (content) => checkPregnancy(content, context));
}

/** Returns the non-blocking `[{ field, code }]`: `gravida` is not `para + abortus + 1`. */
export function findPregnancyWarnings({ gravida, para, abortus }) {
  const isComplete = [gravida, para, abortus].every(Number.isInteger);
  return collectErrors([['gravida', 'gpa_mismatch', isComplete && gravida !== para + abortus + 1]]);
}
