import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { ScopeSwitch } from '../../components/ScopeSwitch';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { EmptyState } from '../../components/States';
import { SPACING } from '../../constants/theme';
import { t } from '../../i18n';
import { useScope } from '../../store/scopeStore';
import { NoPatientsState } from './NoPatientsState';
import { PatientCardList } from './PatientCardList';
import { PatientFilterChips } from './PatientFilterChips';
import { PatientRow } from './PatientRow';
import { PatientSearchResults } from './PatientSearchResults';
import { SortButton } from './SortButton';
import { usePatientLists } from './usePatientLists';

function EmptyListState({ filter, isFacilityEmpty, onClearFilter }) {
  if (isFacilityEmpty || filter === 'all') {
    return <NoPatientsState isFacilityEmpty={isFacilityEmpty} />;
  }
  const isArchive = filter === 'archived';
  const textKey = isArchive ? 'patients.empty.archive' : 'patients.empty.filter';
  return (
    <EmptyState
      icon={isArchive ? 'archive' : 'filter-list'}
      tone="neutral"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`, { filter: t(`patients.filters.${filter}`) })}
      action={{ variant: 'outline', label: t('patients.empty.showAll'), onPress: onClearFilter }}
    />
  );
}

/** A query lasts until `params` change, so that a link to a filter is not hidden by an old search. */
function useSearchQuery(params) {
  const [search, setSearch] = useState({ params, query: '' });
  return [search.params === params ? search.query : '', (query) => setSearch({ params, query })];
}

export function PatientListScreen({ navigation, route }) {
  const filter = route.params?.filter ?? 'all';
  const [query, setQuery] = useSearchQuery(route.params);
  const [sortOrder, setSortOrder] = useState('urgency');
  const lists = usePatientLists({ sortOrder, ownerId: useScope().ownerId });
  const isFacilityEmpty = lists.facility.length === 0;
  const isSearching = !isFacilityEmpty && query.trim() !== '';

  const setFilter = (name) => navigation.setParams({ filter: name });
  const openPatient = useCallback(
    ({ pregnancy }) => navigation.navigate('PatientDetail', { pregnancyId: pregnancy.id }),
    [navigation],
  );

  const headerTrailing = (
    <>
      <AppText variant="secondary">
        {t('patients.activeCount', { count: lists.all.length })}
      </AppText>
      <SortButton sortOrder={sortOrder} onChange={setSortOrder} />
    </>
  );
  return (
    <Screen
      title={t('common.tabs.Patients')}
      headerTrailing={!isFacilityEmpty && headerTrailing}
      fab={{
        label: t('patients.newPatient'),
        onPress: () => navigation.navigate('PatientForm', {}),
      }}
      isScrollable={false}
    >
      {!isFacilityEmpty && (
        <Column gap="sm" style={styles.controls}>
          <SearchBar
            placeholder={t('patients.search.placeholder')}
            value={query}
            onChange={setQuery}
          />
          {isSearching ? (
            <AppText variant="caption" style={styles.searchScope}>
              {t('patients.search.scope')}
            </AppText>
          ) : (
            <Column gap="xs">
              <ScopeSwitch />
              <PatientFilterChips lists={lists} filter={filter} onChange={setFilter} />
            </Column>
          )}
        </Column>
      )}
      {isSearching ? (
        <PatientSearchResults
          entries={lists.facility}
          query={query.trim()}
          onSelect={openPatient}
        />
      ) : (
        <PatientCardList
          data={lists[filter]}
          scrollResetKey={`${filter} ${sortOrder}`}
          renderItem={({ item }) => <PatientRow entry={item} onSelect={openPatient} />}
          ListEmptyComponent={
            <EmptyListState
              filter={filter}
              isFacilityEmpty={isFacilityEmpty}
              onClearFilter={() => setFilter('all')}
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  searchScope: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
