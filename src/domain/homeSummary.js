import { findObservedBirth, hasRecentBirth } from './recentBirths';
import { findLateItems, listTodayItems } from './agenda';
import { findLatest, toTimestamp } from './calendarDates';
import { memoizeChunks } from './memoizeChunks';
import { isEntryInScope, PATIENT_FILTERS } from './patientFilters';

const MAX_GROUP_ROW_COUNT = 3;

const getAlertSortKey = ({ alerts }) => -toTimestamp(findLatest(alerts, 'time').time);

/** The patient filters that Home shows. Within each, the entry with the lowest key is first. */
const SORT_KEYS_BY_FILTER = {
  alert: getAlertSortKey,
  intrapartum: () => 0,
  referred: ({ openReferral }) => -toTimestamp(openReferral.referredAt),
  recheck: getAlertSortKey,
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
  const entries = chunk.filter((entry) => isEntryInScope(entry, ownerId));
  return {
    patientCount: entries.length,
    birthEntries: entries
      .filter(({ assessment }) => hasRecentBirth(assessment))
      .filter(PATIENT_FILTERS.all),
    groups: mapFilters((filter) => buildGroup(entries, filter)),
  };
});

function listObservedBirths(chunks, now) {
  return chunks
    .flatMap(({ birthEntries }) => birthEntries)
    .map(({ episode }) => ({ patient: episode.patient, session: findObservedBirth(episode, now) }))
    .filter(({ session }) => session);
}

/**
 * Returns Home's data for the scope of `ownerId`:
 * `{ patientCount, groups, observedBirths, todayItems, overdue, missed }`. `groups[filter]` is
 * `{ count, entries }` with its first MAX_GROUP_ROW_COUNT entries.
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
    observedBirths: listObservedBirths(chunks, clock.now),
    todayItems: listTodayItems(caseload, clock, ownerId),
    ...findLateItems(caseload, clock, ownerId),
  };
}
