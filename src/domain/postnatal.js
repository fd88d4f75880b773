import { addDays } from './calendarDates';

export const LAST_POSTNATAL_DAY = 42;

/** The postnatal contacts, in calendar days since the delivery. */
export const KF_WINDOWS = [
  { code: 'KF1', firstDay: 0, lastDay: 2 },
  { code: 'KF2', firstDay: 3, lastDay: 7 },
  { code: 'KF3', firstDay: 8, lastDay: 28 },
  { code: 'KF4', firstDay: 29, lastDay: LAST_POSTNATAL_DAY },
];

/** Returns `[{ code, startsOn, endsOn }]` of KF1 to KF4 for a pregnancy that ended on `endedOn`. */
export function getKfWindows(endedOn) {
  return KF_WINDOWS.map(({ code, firstDay, lastDay }) => ({
    code,
    startsOn: addDays(endedOn, firstDay),
    endsOn: addDays(endedOn, lastDay),
  }));
}

/** Returns the `pncVisit` to preselect on `postnatalDay`. After day 42 it stays 'KF4'. */
export function getKfCode(postnatalDay) {
  return KF_WINDOWS.find(({ lastDay }) => postnatalDay <= lastDay)?.code ?? 'KF4';
}

/** Returns the normal `lochia` on `postnatalDay`. */
export function getExpectedLochia(postnatalDay) {
  if (postnatalDay <= 3) return 'rubra';
  if (postnatalDay <= 7) return 'sanguinolenta';
  return postnatalDay <= 14 ? 'serosa' : 'alba';
}
