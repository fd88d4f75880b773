import {
  compareDueTimes,
  getMidnightTimestamp,
  groupLateItems,
  isItemInScope,
  listEntryItems,
} from './agenda';
import { addDays, findLatest, toTimestamp } from './calendarDates';
import { PATIENT_FILTERS } from './patientFilters';

const MAX_GROUP_ROW_COUNT = 3;

/** The patient filters that Home shows. Within each, the entry with the lowest key is first. */
const SORT_KEYS_BY_FILTER = {
  alert: ({ alerts }) => -toTimestamp(findLatest(alerts, 'time').time),
  intrapartum: () => 0,
  referred: ({ openReferral }) => -toTimestamp(openReferral.referredAt),
  highRisk: () => 0,
  pastEdd: ({ gaDays }) => -gaDays,
  dueSoon: ({ gaDays }) => -gaDays,
};
const HOME_FILTERS = Object.keys(SORT_KEYS_BY_FILTER);

const entrySummaryCache = new WeakMap();

/** Returns what `entry` contributes on `day`. It is memoized, so a save recomputes one entry. */
function summarizeEntry(entry, day) {
  const cached = entrySummaryCache.get(entry);
  if (cached?.startTimestamp === day.startTimestamp) return cached;

  const isShown = ({ visit, dueTimestamp }) =>
    dueTimestamp < day.endTimestamp &&
    (visit.status === 'planned' || (visit.status === 'done' && dueTimestamp >= day.startTimestamp));
  const summary = {
    startTimestamp: day.startTimestamp,
    ownerId: entry.episode.patient.ownerId,
    items: listEntryItems(entry).filter(isShown),
    matches: HOME_FILTERS.filter((filter) => PATIENT_FILTERS[filter](entry)).map((filter) => ({
      filter,
      entry,
      sortKey: SORT_KEYS_BY_FILTER[filter](entry.assessment),
    })),
  };
  entrySummaryCache.set(entry, summary);
  return summary;
}

/** Counts `match` and keeps only the first rows, which avoids sorting the whole group. */
function addToGroup(group, match) {
  group.count += 1;
  if (match.sortKey >= group.matches[MAX_GROUP_ROW_COUNT - 1]?.sortKey) return;
  group.matches = [...group.matches, match]
    .sort((first, second) => first.sortKey - second.sortKey)
    .slice(0, MAX_GROUP_ROW_COUNT);
}

/**
 * Returns Home's data for the patients of `ownerId`, or for all when it is null:
 * `{ patientCount, groups, todayItems, overdue, missed }`. `groups[filter]` is `{ count, entries }`
 * with its first MAX_GROUP_ROW_COUNT entries. `todayItems` has the open visits, then the done ones.
 */
export function summarizeHome(caseload, { now, today, timeZone }, ownerId) {
  const day = {
    startTimestamp: getMidnightTimestamp(today, timeZone),
    endTimestamp: getMidnightTimestamp(addDays(today, 1), timeZone),
  };
  const groups = Object.fromEntries(HOME_FILTERS.map((name) => [name, { count: 0, matches: [] }]));
  const earlierItems = [];
  const todayItemsByStatus = { planned: [], done: [] };
  let patientCount = 0;

  const addMatch = (match) => addToGroup(groups[match.filter], match);
  function addItem(item) {
    if (!isItemInScope(item, ownerId)) return;
    if (item.dueTimestamp < day.startTimestamp) earlierItems.push(item);
    else todayItemsByStatus[item.visit.status].push(item);
  }

  caseload.forEach((entry) => {
    const summary = summarizeEntry(entry, day);
    summary.items.forEach(addItem);
    if (ownerId && summary.ownerId !== ownerId) return;
    patientCount += 1;
    summary.matches.forEach(addMatch);
  });

  const { planned, done } = todayItemsByStatus;
  return {
    patientCount,
    groups: Object.fromEntries(
      Object.entries(groups).map(([filter, { count, matches }]) => [
        filter,
        { count, entries: matches.map(({ entry }) => entry) },
      ]),
    ),
    todayItems: [...planned.sort(compareDueTimes), ...done.sort(compareDueTimes)],
    ...groupLateItems(earlierItems.sort(compareDueTimes), now),
  };
}
