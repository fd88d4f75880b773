// An entry is the caseload's `{ episode, assessment }`. An agenda item is one visit of an entry:
// `{ visit, episode, assessment, dueTimestamp }`.
import { addDays, isEarlier, toCalendarDate, toInstant, toTimestamp } from './calendarDates';
import { memoizeChunks } from './memoizeChunks';
import { getVisitStatus, isVisitOpen, isVisitOverdue } from './visits';

/** Returns whether visits can be planned in `episode`: it is neither closed nor archived. */
export function isUnderCare({ patient, pregnancy }) {
  return !patient.archived && !pregnancy.closedOn;
}

/** Returns 'planned', 'overdue', 'missed', 'done' or 'cancelled'. */
export function getDisplayStatus(visit, now) {
  return isVisitOverdue(visit, now) ? 'overdue' : getVisitStatus(visit, now);
}

/** Returns the epoch milliseconds of local midnight at the start of the calendar `date`. */
function getMidnightTimestamp(date, timeZone) {
  return toTimestamp(toInstant(date, '00:00', timeZone));
}

/** Returns `{ startsOn, endsOn }` of the week, Monday to Sunday, that contains `date`. */
export function getWeekRange(date) {
  const startsOn = addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
  return { startsOn, endsOn: addDays(startsOn, 6) };
}

/** A visit that is still open after care ended is hidden until its cancellation syncs. */
function isVisitShown(visit, episode) {
  return !isVisitOpen(visit) || isUnderCare(episode);
}

/** Returns the items of `entry`, limited to the visits that satisfy the optional `isSelected`. */
export function listEntryItems({ episode, assessment }, isSelected = () => true) {
  return episode.visits
    .filter((visit) => isSelected(visit) && isVisitShown(visit, episode))
    .map((visit) => ({ visit, episode, assessment, dueTimestamp: toTimestamp(visit.dueAt) }));
}

/** A midwife's scope holds her patients' visits and those she planned. A null `ownerId` holds all. */
function isItemInScope({ visit, episode }, ownerId) {
  return !ownerId || visit.ownerId === ownerId || episode.patient.ownerId === ownerId;
}

const compareDueTimes = (first, second) => first.dueTimestamp - second.dueTimestamp;

function selectItems(entries, ownerId, isSelected) {
  return entries
    .flatMap((entry) => listEntryItems(entry, isSelected))
    .filter((item) => isItemInScope(item, ownerId));
}

const selectOpenItemsBefore = memoizeChunks((entries, { endTimestamp, ownerId }) =>
  selectItems(
    entries,
    ownerId,
    (visit) => isVisitOpen(visit) && isEarlier(visit.dueAt, endTimestamp),
  ),
);

/** Each item also gets its local `date`. */
function selectItemsInRange(entries, { startsOn, endsOn, timeZone, ownerId }) {
  const startTimestamp = getMidnightTimestamp(startsOn, timeZone);
  const endTimestamp = getMidnightTimestamp(addDays(endsOn, 1), timeZone);
  function isInRange(visit) {
    const dueTimestamp = toTimestamp(visit.dueAt);
    return startTimestamp <= dueTimestamp && dueTimestamp < endTimestamp;
  }
  return selectItems(entries, ownerId, isInRange).map((item) => ({
    ...item,
    date: toCalendarDate(item.dueTimestamp, timeZone),
  }));
}

// A cache holds one range, and Home and Schedule are mounted together.
const selectTodayItems = memoizeChunks(selectItemsInRange);
const selectCalendarItems = memoizeChunks(selectItemsInRange);

/** Returns today's open items in time order, then the done ones. */
export function listTodayItems(caseload, { today, timeZone }, ownerId) {
  const items = selectTodayItems(caseload, { startsOn: today, endsOn: today, timeZone, ownerId })
    .flat()
    .sort(compareDueTimes);
  return ['planned', 'done'].flatMap((status) =>
    items.filter(({ visit }) => visit.status === status),
  );
}

/** Returns `{ overdue, missed }`: the open items before today, each with the most recent first. */
export function findLateItems(caseload, { now, today, timeZone }, ownerId) {
  const endTimestamp = getMidnightTimestamp(today, timeZone);
  const items = selectOpenItemsBefore(caseload, { endTimestamp, ownerId })
    .flat()
    .sort(compareDueTimes)
    .reverse();
  const missedIndex = items.findIndex(({ visit }) => getVisitStatus(visit, now) === 'missed');
  const overdueCount = missedIndex < 0 ? items.length : missedIndex;
  return { overdue: items.slice(0, overdueCount), missed: items.slice(overdueCount) };
}

/**
 * Returns `[{ date, items, visitCount }]` for each date from `startsOn` to `endsOn` that has a
 * visit. `visitCount` excludes cancelled visits.
 */
export function listAgendaDays(caseload, { startsOn, endsOn, timeZone, ownerId }) {
  const items = selectCalendarItems(caseload, { startsOn, endsOn, timeZone, ownerId }).flat();
  const daysByDate = new Map();
  items.sort(compareDueTimes).forEach((item) => {
    const day = daysByDate.get(item.date) ?? { date: item.date, items: [], visitCount: 0 };
    day.items.push(item);
    if (item.visit.status !== 'cancelled') day.visitCount += 1;
    daysByDate.set(item.date, day);
  });
  return Array.from(daysByDate.values());
}
