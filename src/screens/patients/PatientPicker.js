import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../components/Layout';
import { SearchBar } from '../../components/SearchBar';
import { SPACING } from '../../constants/theme';
import { t } from '../../i18n';
import { NoPatientsState } from './NoPatientsState';
import { PatientSearchResults } from './PatientSearchResults';
import { usePatientLists } from './usePatientLists';

/** Chooses among the facility's open pregnancies. It fills a Screen with `isScrollable={false}`. */
export function PatientPicker({ onSelect }) {
  const [query, setQuery] = useState('');
  const lists = usePatientLists({ sortOrder: 'name' });

  if (lists.all.length === 0) {
    return (
      <Column style={styles.margins}>
        <NoPatientsState isFacilityEmpty={lists.facility.length === 0} />
      </Column>
    );
  }
  return (
    <Column isExpanded gap="md">
      <Column style={styles.margins}>
        <SearchBar
          placeholder={t('patients.search.placeholder')}
          value={query}
          onChange={setQuery}
        />
      </Column>
      <PatientSearchResults entries={lists.all} query={query.trim()} onSelect={onSelect} />
    </Column>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SPACING.lg },
});
