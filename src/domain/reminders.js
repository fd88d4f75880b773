import { isUnderCare } from './agenda';
import { addDays, isEarlier, toCalendarDate, toInstant, toTimestamp } from './calendarDates';
import { memoizeChunks } from './memoizeChunks';
import { isVisitOpen } from './visits';

const REMINDER_TIME = '07:00';
/** iOS keeps at most 64 scheduled notifications. */
const MAX_REMINDER_COUNT = 64;

/** Returns the ISO instant of the reminder for the visits on the calendar `date`. */
export function getReminderInstant(date, timeZone) {
  return toInstant(addDays(date, -1), REMINDER_TIME, timeZone);
}

const selectRemindedVisits = memoizeChunks((episodes, { userId, timeZone }) =>
  episodes
    .filter(isUnderCare)
    .flatMap(({ visits }) => visits.filter(isVisitOpen))
    .filter(({ reminder, ownerId }) => reminder && ownerId === userId)
    .map(({ dueAt }) => ({
      date: toCalendarDate(dueAt, timeZone),
      dueTimestamp: toTimestamp(dueAt),
    })),
);

/**
 * Returns the next reminders of `userId`, one per date and earliest first:
 * `[{ date, fireAt, visitCount, firstDueAt }]`.
 */
export function planReminders(episodes, userId, { now, timeZone }) {
  const timestampsByDate = new Map();
  selectRemindedVisits(episodes, { userId, timeZone })
    .flat()
    .forEach(({ date, dueTimestamp }) => {
      if (timestampsByDate.has(date)) timestampsByDate.get(date).push(dueTimestamp);
      else timestampsByDate.set(date, [dueTimestamp]);
    });
  return Array.from(timestampsByDate.keys())
    .sort()
    .map((date) => ({
      date,
      fireAt: getReminderInstant(date, timeZone),
      visitCount: timestampsByDate.get(date).length,
      firstDueAt: new Date(Math.min(...timestampsByDate.get(date))).toISOString(),
    }))
    .filter(({ fireAt }) => isEarlier(now, fireAt))
    .slice(0, MAX_REMINDER_COUNT);
}
