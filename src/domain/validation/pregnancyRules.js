import { addDays, toCalendarDate } from '../calendarDates';
import { EDD_GA_DAYS, getPregnancyStartDate } from '../gestation';
import { getPregnancyEnd } from '../pregnancyStatus';
import {
  collectErrors,
  findEndErrors,
  findIntroducedErrors,
  isBeforePregnancy,
} from './ruleErrors';

function lacksLiveNewborn({ type, newborns }) {
  const isAllStillborn = newborns?.length > 0 && newborns.every(({ status }) => status !== 'live');
  return type === 'live_birth' && isAllStillborn;
}

/** Returns the `[{ field, code }]` of saving `outcome`, or of removing it when it is null. */
export function findOutcomeErrors(outcome, { episode: { pregnancy, sessions }, now, timeZone }) {
  const end = getPregnancyEnd({ pregnancy: { outcome }, sessions }, timeZone);
  return [
    ...collectErrors([
      ['outcome.date', 'future_date', outcome && outcome.date > toCalendarDate(now, timeZone)],
      ['outcome.date', 'before_pregnancy', outcome && isBeforePregnancy(outcome.date, pregnancy)],
      ['outcome.type', 'live_newborn_required', outcome && lacksLiveNewborn(outcome)],
    ]),
    ...findEndErrors('outcome.date', end, { sessions, timeZone }),
  ];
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
