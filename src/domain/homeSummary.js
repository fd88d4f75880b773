import { findLateItems, listTodayItems } from './agenda';
import { findLatest, toTimestamp } from './calendarDates';
import { memoizeChunks } from './memoizeChunks';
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

const EMPTY_GROUP = { count: 0, matches: [] };

const compareSortKeys = (first, second) => first.sortKey - second.sortKey;

const mapFilters = (getValue) =>
  Object.fromEntries(HOME_FILTERS.map((filter) => [filter, getValue(filter)]));

function buildGroup(entries, filter) {
  const matches = entries
    .filter(PATIENT_FILTERS[filter])
    .map((entry) => ({ entry, sortKey: SORT_KEYS_BY_FILTER[filter](entry.assessment) }));
  return {
    count: matches.length,
    matches: matches.sort(compareSortKeys).slice(0, MAX_GROUP_ROW_COUNT),
  };
}

function mergeGroups(first, second) {
  const count = first.count + second.count;
  const lastSortKey = first.matches[MAX_GROUP_ROW_COUNT - 1]?.sortKey ?? Infinity;
  if (second.count === 0 || second.matches[0].sortKey >= lastSortKey)
    return { count, matches: first.matches };
  return {
    count,
    matches: first.matches
      .concat(second.matches)
      .sort(compareSortKeys)
      .slice(0, MAX_GROUP_ROW_COUNT),
  };
}

const summarizeChunks = memoizeChunks((chunk, { ownerId }) => {
  const entries = chunk.filter(({ episode }) => !ownerId || episode.patient.ownerId === ownerId);
  return {
    patientCount: entries.length,
    groups: mapFilters((filter) => buildGroup(entries, filter)),
  };
});

/**
 * Returns Home's data for the patients of `ownerId`, or for all when it is null:
 * `{ patientCount, groups, todayItems, overdue, missed }`. `groups[filter]` is `{ count, entries }`
 * with its first MAX_GROUP_ROW_COUNT entries.
 */
export function summarizeHome(caseload, clock, ownerId) {
  const chunks = summarizeChunks(caseload, { ownerId });
  return {
    patientCount: chunks.reduce((sum, { patientCount }) => sum + patientCount, 0),
    groups: mapFilters((filter) => {
      const { count, matches } = chunks
        .map(({ groups }) => groups[filter])
        .reduce(mergeGroups, EMPTY_GROUP);
      return { count, entries: matches.map(({ entry }) => entry) };
    }),
    todayItems: listTodayItems(caseload, clock, ownerId),
    ...findLateItems(caseload, clock, ownerId),
  };
}
