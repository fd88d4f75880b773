import { isUnderCare } from './agenda';
import { addDays, isEarlier, toCalendarDate, toInstant } from './calendarDates';
import { isVisitOpen } from './visits';

const REMINDER_TIME = '07:00';
/** iOS keeps at most 64 scheduled notifications. */
const MAX_REMINDER_COUNT = 64;

/** Returns the ISO instant of the reminder for the visits on the calendar `date`. */
export function getReminderInstant(date, timeZone) {
  return toInstant(addDays(date, -1), REMINDER_TIME, timeZone);
}

/**
 * Returns the next reminders of `userId`, one per date and earliest first:
 * `[{ date, fireAt, visitCount, firstDueAt }]`.
 */
export function planReminders(episodes, userId, { now, timeZone }) {
  const daysByDate = new Map();

  function addVisit(visit) {
    if (!isVisitOpen(visit) || !visit.reminder || visit.ownerId !== userId) return;
    const date = toCalendarDate(visit.dueAt, timeZone);
    const day = daysByDate.get(date) ?? { date, visitCount: 0, firstDueAt: visit.dueAt };
    day.visitCount += 1;
    if (isEarlier(visit.dueAt, day.firstDueAt)) day.firstDueAt = visit.dueAt;
    daysByDate.set(date, day);
  }

  episodes.filter(isUnderCare).forEach(({ visits }) => visits.forEach(addVisit));
  return Array.from(daysByDate.keys())
    .sort()
    .map((date) => ({ ...daysByDate.get(date), fireAt: getReminderInstant(date, timeZone) }))
    .filter(({ fireAt }) => isEarlier(now, fireAt))
    .slice(0, MAX_REMINDER_COUNT);
}
