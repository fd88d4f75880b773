// An entry is the caseload's `{ episode, assessment }`. An agenda item is one visit of an entry:
// `{ visit, episode, assessment, dueTimestamp }`.
import { addDays, toCalendarDate, toInstant, toTimestamp } from './calendarDates';
import { getVisitStatus, isVisitOpen, isVisitOverdue } from './visits';

const itemCache = new WeakMap();

/** Returns whether visits can be planned in `episode`: it is neither closed nor archived. */
export function isUnderCare({ patient, pregnancy }) {
  return !patient.archived && !pregnancy.closedOn;
}

/** Returns 'planned', 'overdue', 'missed', 'done' or 'cancelled'. */
export function getDisplayStatus(visit, now) {
  return isVisitOverdue(visit, now) ? 'overdue' : getVisitStatus(visit, now);
}

/** Returns the epoch milliseconds of local midnight at the start of the calendar `date`. */
export function getMidnightTimestamp(date, timeZone) {
  return toTimestamp(toInstant(date, '00:00', timeZone));
}

/** Returns `{ startsOn, endsOn }` of the week, Monday to Sunday, that contains `date`. */
export function getWeekRange(date) {
  const startsOn = addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
  return { startsOn, endsOn: addDays(startsOn, 6) };
}

/** Returns the memoized items of `entry`. A visit that is still open after care ended is omitted. */
export function listEntryItems(entry) {
  let items = itemCache.get(entry);
  if (!items) {
    const { episode, assessment } = entry;
    const visits = isUnderCare(episode)
      ? episode.visits
      : episode.visits.filter((visit) => !isVisitOpen(visit));
    items = visits.map((visit) => ({
      visit,
      episode,
      assessment,
      dueTimestamp: toTimestamp(visit.dueAt),
    }));
    itemCache.set(entry, items);
  }
  return items;
}

/** A midwife's scope holds her patients' visits and those she planned. A null `ownerId` holds all. */
export function isItemInScope({ visit, episode }, ownerId) {
  return !ownerId || visit.ownerId === ownerId || episode.patient.ownerId === ownerId;
}

export function compareDueTimes(first, second) {
  return first.dueTimestamp - second.dueTimestamp;
}

function selectItems(caseload, ownerId, isSelected) {
  const items = [];
  function addItem(item) {
    if (isSelected(item) && isItemInScope(item, ownerId)) items.push(item);
  }
  caseload.forEach((entry) => listEntryItems(entry).forEach(addItem));
  return items.sort(compareDueTimes);
}

/**
 * Splits the open items of earlier dates, given in time order, into `{ overdue, missed }`, each
 * with the most recent first.
 */
export function groupLateItems(items, now) {
  const groups = { overdue: [], missed: [] };
  items.forEach((item) => {
    groups[getVisitStatus(item.visit, now) === 'missed' ? 'missed' : 'overdue'].push(item);
  });
  return { overdue: groups.overdue.reverse(), missed: groups.missed.reverse() };
}

/** Returns `{ overdue, missed }`: the items before today that nobody has handled. */
export function findLateItems(caseload, { now, today, timeZone }, ownerId) {
  const todayTimestamp = getMidnightTimestamp(today, timeZone);
  const isLate = (item) => item.visit.status === 'planned' && item.dueTimestamp < todayTimestamp;
  return groupLateItems(selectItems(caseload, ownerId, isLate), now);
}

/**
 * Returns `[{ date, items, visitCount }]` for each date from `startsOn` to `endsOn` that has a
 * visit. `visitCount` excludes cancelled visits.
 */
export function listAgendaDays(caseload, { startsOn, endsOn, timeZone, ownerId }) {
  const startTimestamp = getMidnightTimestamp(startsOn, timeZone);
  const endTimestamp = getMidnightTimestamp(addDays(endsOn, 1), timeZone);
  const isInRange = ({ dueTimestamp }) =>
    startTimestamp <= dueTimestamp && dueTimestamp < endTimestamp;
  const daysByDate = new Map();
  selectItems(caseload, ownerId, isInRange).forEach((item) => {
    const date = toCalendarDate(item.dueTimestamp, timeZone);
    const day = daysByDate.get(date) ?? { date, items: [], visitCount: 0 };
    day.items.push(item);
    if (item.visit.status !== 'cancelled') day.visitCount += 1;
    daysByDate.set(date, day);
  });
  return Array.from(daysByDate.values());
}
