import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { zPatientSearch } from '../../api/generated/schemas';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FilterChips } from '../../components/FilterChips';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { ServerList } from '../../components/ServerList';
import { EmptyState } from '../../components/States';
import { SPACING } from '../../constants/theme';
import { findFieldSchema } from '../../hooks/formValidation';
import { useAccount } from '../../hooks/useAccount';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useServerAction } from '../../hooks/useServerAction';
import { t } from '../../i18n';
import { transferPatient } from '../../store/facilityActions';
import { requestConfirmation, showSnackbar } from '../../store/feedbackStore';
import { OwnerSheet } from './OwnerSheet';
import { usePatientDirectory } from './usePatientDirectory';

const MAX_QUERY_LENGTH = findFieldSchema(zPatientSearch, ['query']).maxLength;

function DirectoryRow({ patient, onPress }) {
  const hasActiveOwner = useAccount().members.every(
    ({ id, isActive }) => isActive || id !== patient.ownerId,
  );
  return (
    <Card isCompact>
      <ListRow
        leading={<Avatar name={patient.name} />}
        title={patient.name}
        subtitle={`${t('clinical.fields.nik')} ${patient.nik}`}
        onPress={onPress}
      >
        <Row gap="xs" isWrapping style={styles.chips}>
          <Chip icon="person" label={patient.ownerName} />
          {!hasActiveOwner && <Chip tone="amber" label={t('facility.directory.needsOwner')} />}
        </Row>
      </ListRow>
    </Card>
  );
}

function EmptyDirectoryState({ filter, isSearching, onInvite }) {
  if (isSearching) {
    return (
      <EmptyState
        icon="search-off"
        tone="neutral"
        title={t('patients.search.noMatchTitle')}
        message={t('patients.search.noMatchMessage')}
      />
    );
  }
  const isArchive = filter === 'archived';
  return (
    <EmptyState
      icon={isArchive ? 'archive' : 'pregnant-woman'}
      title={t(`facility.directory.empty.${filter}.title`)}
      message={t(`facility.directory.empty.${filter}.message`)}
      action={
        !isArchive && {
          icon: 'person-add',
          label: t('facility.invitations.invite'),
          onPress: onInvite,
        }
      }
    />
  );
}

async function confirmTransfer({ patient, midwife }) {
  const names = { patient: patient.name, midwife: midwife.name };
  const isConfirmed = await requestConfirmation({
    title: t('facility.directory.transferQuestion'),
    message: t('facility.directory.transferMessage', names),
    confirmLabel: t('facility.directory.transfer'),
  });
  if (!isConfirmed) return;
  await transferPatient(patient.id, midwife.id);
  showSnackbar(t('facility.directory.transferred', names));
}

/** A manager's patient list: identity and owner from the server, without clinical data. */
export function PatientDirectoryScreen({ navigation }) {
  const isAdmin = useAccount().user.role === 'admin';
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState('active');
  const [selectedPatient, setSelectedPatient] = useState(null);
  const query = useDebouncedValue(searchText.trim().slice(0, MAX_QUERY_LENGTH));
  const directory = usePatientDirectory({ query, archived: filter === 'archived' });
  const transferAction = useServerAction(confirmTransfer);
  const filterOptions = ['active', 'archived'].map((value) => ({
    value,
    label: t(`facility.directory.filters.${value}`),
  }));

  function handlePatientPress(patient) {
    Keyboard.dismiss();
    setSelectedPatient(patient);
  }

  function handleOwnerSelect(midwife) {
    setSelectedPatient(null);
    transferAction.runAction({ patient: selectedPatient, midwife });
  }

  return (
    <Screen
      title={t(isAdmin ? 'common.tabs.Patients' : 'facility.handover.title')}
      isScrollable={false}
    >
      <Column gap="xs" style={styles.controls}>
        <SearchBar
          placeholder={t('patients.search.placeholder')}
          value={searchText}
          onChange={setSearchText}
        />
        <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
        {transferAction.isRunning && (
          <Banner icon="sync" message={t('facility.directory.transferring')} />
        )}
      </Column>
      <ServerList
        key={`${filter} ${query}`}
        query={directory}
        renderItem={({ item }) => (
          <DirectoryRow patient={item} onPress={() => handlePatientPress(item)} />
        )}
        emptyState={
          <EmptyDirectoryState
            filter={filter}
            isSearching={query !== ''}
            onInvite={() => navigation.navigate('InvitationForm')}
          />
        }
      />
      {selectedPatient && (
        <OwnerSheet
          patient={selectedPatient}
          onSelect={handleOwnerSelect}
          onClose={() => setSelectedPatient(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  chips: { paddingTop: SPACING.xs },
});
