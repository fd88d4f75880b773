import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState, LoadingState } from '../../components/States';
import { SPACING } from '../../constants/theme';
import { t } from '../../i18n';
import { PatientCardList } from './PatientCardList';
import { PatientRow } from './PatientRow';
import { usePatientSearch } from './usePatientSearch';

/** The `entries` that match `query`, then those with a similar name. */
export function PatientSearchResults({ entries, query, onSelect }) {
  const { results, matchCount, isSettled } = usePatientSearch(entries, query);

  function renderResult({ item, index }) {
    return (
      <>
        {index === matchCount && (
          <AppText variant="label" role="heading" aria-level={2} style={styles.heading}>
            {t('patients.search.similarNames')}
          </AppText>
        )}
        <PatientRow entry={item} hasNik onSelect={onSelect} />
      </>
    );
  }

  const noMatchState = (
    <EmptyState
      icon="search-off"
      tone="neutral"
      title={t('patients.search.noMatchTitle')}
      message={t('patients.search.noMatchMessage')}
    />
  );
  return (
    <PatientCardList
      data={results}
      scrollResetKey={query}
      renderItem={renderResult}
      ListEmptyComponent={isSettled ? noMatchState : <LoadingState rowCount={1} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
