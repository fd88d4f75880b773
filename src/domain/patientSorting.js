import { memoizeByObject } from './memoizeByObject';
import { listPriorities, PATIENT_FILTERS, PRIORITIES } from './patientFilters';
import { getSearchItem } from './patientSearch';

const MAX_DATE = '9999-12-31';

function getEddKey({ edd, endedOn, status }) {
  return edd && !endedOn && status !== 'closed' ? edd : MAX_DATE;
}

function getUrgencyRank(assessment) {
  const [priority] = listPriorities(assessment);
  return priority ? PRIORITIES.indexOf(priority) : PRIORITIES.length;
}

/** Patients under care come first in every order. The name and then the id break a tie. */
function createKeyReader(getPrimaryKey) {
  return memoizeByObject((entry) => {
    const careRank = PATIENT_FILTERS.all(entry) ? 0 : 1;
    const primaryKey = getPrimaryKey(entry.assessment);
    return [careRank, primaryKey, getSearchItem(entry).name, entry.episode.patient.id].join('\t');
  });
}

const KEY_READERS = {
  urgency: createKeyReader(
    (assessment) => `${getUrgencyRank(assessment)} ${getEddKey(assessment)}`,
  ),
  edd: createKeyReader(getEddKey),
  name: createKeyReader(() => ''),
};

export const SORT_ORDERS = Object.keys(KEY_READERS);

/** Returns a copy of the caseload `entries` in `sortOrder`, one of SORT_ORDERS. */
export function sortPatients(entries, sortOrder) {
  const getKey = KEY_READERS[sortOrder];
  const entriesByKey = new Map(entries.map((entry) => [getKey(entry), entry]));
  // Without a JIT, sorting strings natively is several times faster than calling a comparator.
  const keys = Array.from(entriesByKey.keys()).sort();
  return keys.map((key) => entriesByKey.get(key));
}

/** Returns the index at which `entry` belongs in `sortedEntries`, by binary search. */
export function findInsertionIndex(sortedEntries, entry, sortOrder) {
  const getKey = KEY_READERS[sortOrder];
  let low = 0;
  let high = sortedEntries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getKey(sortedEntries[middle]) < getKey(entry)) low = middle + 1;
    else high = middle;
  }
  return low;
}
