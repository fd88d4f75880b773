// A calendar date is a 'YYYY-MM-DD' string. It has no time zone and compares as text.
// These functions run for every patient of a list, so they use arithmetic instead of date-fns.
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const WEEK_MS = 7 * DAY_MS;

const weeklyOffsetCache = new Map();

function readOffsetMs(timestamp, timeZone) {
  return -Date.parse(`1970-01-01T00:00:00${formatInTimeZone(timestamp, timeZone, 'xxx')}`);
}

/** Returns the UTC offset around the week of `timestamp`, or null if it changes in that week. */
function getWeeklyOffsetMs(timestamp, timeZone) {
  const weekNumber = Math.floor(timestamp / WEEK_MS);
  const key = `${timeZone} ${weekNumber}`;
  if (!weeklyOffsetCache.has(key)) {
    const startOffset = readOffsetMs(weekNumber * WEEK_MS - DAY_MS, timeZone);
    const endOffset = readOffsetMs((weekNumber + 1) * WEEK_MS + DAY_MS, timeZone);
    weeklyOffsetCache.set(key, startOffset === endOffset ? startOffset : null);
  }
  return weeklyOffsetCache.get(key);
}

function toUtcDate(timestamp) {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** Returns the epoch milliseconds of `instant` (a Date or an ISO string). */
export function toTimestamp(instant) {
  return typeof instant === 'string' ? Date.parse(instant) : Number(instant);
}

/** Returns whether `instant` is strictly earlier than `otherInstant`. */
export function isEarlier(instant, otherInstant) {
  return toTimestamp(instant) < toTimestamp(otherInstant);
}

/** Returns the item with the latest instant in `key`, or null. The higher index wins a tie. */
export function findLatest(items, key) {
  return items.reduce(
    (latest, item) => (latest && isEarlier(item[key], latest[key]) ? latest : item),
    null,
  );
}

/**
 * Returns the ISO instant at the start of the minute of `instant`. A clinical time has no seconds,
 * like a picked one, so times that are displayed as equal compare as equal.
 */
export function toClinicalTime(instant) {
  return new Date(Math.floor(toTimestamp(instant) / MINUTE_MS) * MINUTE_MS).toISOString();
}

/** Returns the ISO instant `minuteCount` minutes after `instant`. */
export function addMinutes(instant, minuteCount) {
  return new Date(toTimestamp(instant) + minuteCount * MINUTE_MS).toISOString();
}

/** Returns the calendar date of `instant` (a Date or an ISO string) in `timeZone`. */
export function toCalendarDate(instant, timeZone) {
  const timestamp = toTimestamp(instant);
  const offsetMs = getWeeklyOffsetMs(timestamp, timeZone);
  return offsetMs === null
    ? formatInTimeZone(timestamp, timeZone, 'yyyy-MM-dd')
    : toUtcDate(timestamp + offsetMs);
}

/** Returns the 'HH:mm' time of `instant` in `timeZone`. */
export function toLocalTime(instant, timeZone) {
  return formatInTimeZone(instant, timeZone, 'HH:mm');
}

/** Returns the ISO instant of the calendar `date` at `time` ('HH:mm') in `timeZone`. */
export function toInstant(date, time, timeZone) {
  const localTimestamp = Date.parse(`${date}T${time}:00Z`);
  const offsetMs = getWeeklyOffsetMs(localTimestamp, timeZone);
  const instant =
    offsetMs === null
      ? fromZonedTime(`${date}T${time}:00`, timeZone)
      : new Date(localTimestamp - offsetMs);
  return instant.toISOString();
}

/** Returns the calendar date `dayCount` days after `date`; `dayCount` may be negative. */
export function addDays(date, dayCount) {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns the days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDays(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

function isLastDayOfMonth(date) {
  return date.slice(8) >= '28' && addDays(date, 1).endsWith('-01');
}

/** Returns the completed months from `startDate` to `endDate`. A month's last day completes it. */
export function countCompletedMonths(startDate, endDate) {
  const yearCount = Number(endDate.slice(0, 4)) - Number(startDate.slice(0, 4));
  const monthCount = Number(endDate.slice(5, 7)) - Number(startDate.slice(5, 7));
  const isLastMonthPartial = endDate.slice(8) < startDate.slice(8) && !isLastDayOfMonth(endDate);
  return yearCount * 12 + monthCount - (isLastMonthPartial ? 1 : 0);
}

/** Returns the completed years from `startDate` to `endDate`. */
export function countCompletedYears(startDate, endDate) {
  return Math.floor(countCompletedMonths(startDate, endDate) / 12);
}
