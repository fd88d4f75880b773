import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMemo } from 'react';

import { searchPatients, searchSimilarNames } from '../../domain/patientSearch';

/** Similar names would not be seen below more exact matches than this. */
const MAX_MATCH_COUNT_FOR_SIMILAR_NAMES = 20;

/**
 * Returns the `results` of `query` among `entries`: `matchCount` exact matches at once, followed by
 * similar names once typing has paused (`isSettled`). An empty query matches every entry.
 */
export function usePatientSearch(entries, query) {
  const debouncedQuery = useDebouncedValue(query);
  const matches = useMemo(
    () => (query === '' ? entries : searchPatients(entries, query)),
    [entries, query],
  );
  const isSettled = debouncedQuery === query;
  const hasSimilarNames = isSettled && matches.length <= MAX_MATCH_COUNT_FOR_SIMILAR_NAMES;
  const results = useMemo(
    () => (hasSimilarNames ? matches.concat(searchSimilarNames(entries, query)) : matches),
    [entries, query, matches, hasSimilarNames],
  );
  return { results, matchCount: matches.length, isSettled };
}
