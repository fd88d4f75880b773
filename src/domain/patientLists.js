import { splitIntoChunks } from './memoizeChunks';
import { isEntryInScope, PATIENT_FILTERS } from './patientFilters';
import { findInsertionIndex, sortPatients } from './patientSorting';

/** With more changed entries than this, as after a download or at midnight, the lists are rebuilt. */
const MAX_INCREMENTAL_CHANGE_COUNT = 100;

/** A patient keeps her index in the caseload, so a save differs at one index. */
function diffCaseloads(previous, next) {
  const removed = [];
  const added = [];
  const previousChunks = splitIntoChunks(previous);
  const nextChunks = splitIntoChunks(next);

  function diffChunks(previousChunk = [], nextChunk = []) {
    const length = Math.max(previousChunk.length, nextChunk.length);
    for (let index = 0; index < length; index += 1) {
      if (previousChunk[index] === nextChunk[index]) continue;
      if (previousChunk[index]) removed.push(previousChunk[index]);
      if (nextChunk[index]) added.push(nextChunk[index]);
    }
  }

  const chunkCount = Math.max(previousChunks.length, nextChunks.length);
  for (let index = 0; index < chunkCount; index += 1) {
    if (previousChunks[index] === nextChunks[index]) continue;
    diffChunks(previousChunks[index], nextChunks[index]);
  }
  return { removed, added };
}

function buildLists(entries, { sortOrder, ownerId }) {
  const facility = sortPatients(entries, sortOrder);
  const scopedEntries = facility.filter((entry) => isEntryInScope(entry, ownerId));
  const lists = { facility };
  for (const [name, isMatch] of Object.entries(PATIENT_FILTERS)) {
    lists[name] = scopedEntries.filter(isMatch);
  }
  return lists;
}

function updateLists(lists, { removed, added }, options) {
  const removedLists = buildLists(removed, options);
  const addedLists = buildLists(added, options);

  function updateList(name) {
    if (removedLists[name].length + addedLists[name].length === 0) return lists[name];
    const entries = lists[name].slice();
    for (const entry of removedLists[name]) entries.splice(entries.indexOf(entry), 1);
    for (const entry of addedLists[name]) {
      entries.splice(findInsertionIndex(entries, entry, options.sortOrder), 0, entry);
    }
    return entries;
  }

  return Object.fromEntries(Object.keys(lists).map((name) => [name, updateList(name)]));
}

/**
 * Returns a memoized `selectLists(caseload)`. Its result has a list in `sortOrder` for each name of
 * PATIENT_FILTERS, limited to the scope of the optional `ownerId`, and `facility` with every
 * entry. After a save it moves only the changed entries.
 */
export function createPatientListSelector(options) {
  let lastCaseload = [];
  let lists = buildLists([], options);
  return function selectLists(caseload) {
    if (caseload === lastCaseload) return lists;
    const changes = diffCaseloads(lastCaseload, caseload);
    lists =
      changes.removed.length + changes.added.length > MAX_INCREMENTAL_CHANGE_COUNT
        ? buildLists(caseload, options)
        : updateLists(lists, changes, options);
    lastCaseload = caseload;
    return lists;
  };
}
