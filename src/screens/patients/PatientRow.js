import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip, SyncChip } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { SPACING, TONE_ICONS, TONES } from '../../constants/theme';
import { listPriorities, PATIENT_FILTERS } from '../../domain/patientFilters';
import { t } from '../../i18n';
import { formatGpa, getFieldLabel, getShortFieldLabel } from '../../i18n/clinicalText';
import { formatDate, formatShortDate, joinParts } from '../../i18n/format';
import { getMemberName } from '../../store/members';
import { GestationRing } from './GestationRing';
import { getPriorityChipProps } from './PriorityChip';
import { RestoreButton } from './RestoreButton';
import { StageChip } from './StageChip';
import { useIsOwner } from './useIsOwner';

const RING_SIZE = 58;
/** The ring and the EDD already show these. */
const DATE_PRIORITIES = ['pastEdd', 'dueSoon'];
/** The risk count badge already has this icon. */
const CHIP_OVERRIDES = { highRisk: { icon: null } };

function formatSummary(pregnancy, { ageYears, edd, endedOn, isLoss }) {
  const age = t('patients.shortAge', { age: ageYears });
  if (pregnancy.closedOn) {
    return joinParts(age, t('patients.row.closedOn', { date: formatDate(pregnancy.closedOn) }));
  }
  if (endedOn) {
    const date = formatShortDate(endedOn);
    return joinParts(age, t(`patients.row.${isLoss ? 'endedOn' : 'deliveredOn'}`, { date }));
  }
  const eddText = edd && `${getShortFieldLabel('edd')} ${formatShortDate(edd)}`;
  return joinParts(age, formatGpa(pregnancy), eddText);
}

function RiskCountBadge({ assessment: { risks, isHighRisk, status } }) {
  if (risks.length === 0 || status === 'closed') return null;
  const tone = isHighRisk ? 'red' : 'amber';
  return (
    <View role="img" aria-label={t('patients.riskCount', { count: risks.length })}>
      <Chip tone={tone} icon={TONE_ICONS[tone]} label={risks.length} />
    </View>
  );
}

function StatusChips({ episode, assessment, isOwner }) {
  const { patient, pregnancy } = episode;
  const priorities = patient.archived ? [] : listPriorities(assessment);
  return (
    <Row isWrapping gap="xs" style={styles.chips}>
      <StageChip pregnancy={pregnancy} assessment={assessment} />
      {priorities
        .filter((priority) => !DATE_PRIORITIES.includes(priority))
        .map((priority) => (
          <Chip key={priority} {...getPriorityChipProps(priority)} {...CHIP_OVERRIDES[priority]} />
        ))}
      {patient.archived && <Chip icon="archive" label={getFieldLabel('archived')} />}
      {!isOwner && <Chip icon="person" label={getMemberName(patient.ownerId)} />}
      <SyncChip record={episode} />
    </Row>
  );
}

/** `hasNik` adds the NIK, which tells namesakes apart in search results. */
export const PatientRow = memo(function PatientRow({ entry, hasNik, onSelect }) {
  const { episode, assessment } = entry;
  const { patient, pregnancy } = episode;
  const isOwner = useIsOwner(patient);
  return (
    <Card isCompact style={[styles.card, PATIENT_FILTERS.alert(entry) && styles.alertCard]}>
      <Touchable onPress={() => onSelect(episode)} style={styles.row}>
        <GestationRing assessment={assessment} size={RING_SIZE} />
        <Column isExpanded>
          <Row isSpaced>
            <AppText variant="emphasis">{patient.name}</AppText>
            <RiskCountBadge assessment={assessment} />
          </Row>
          <AppText variant="secondary">{formatSummary(pregnancy, assessment)}</AppText>
          {hasNik && (
            <AppText variant="caption">{`${getFieldLabel('nik')} ${patient.nik}`}</AppText>
          )}
          <StatusChips episode={episode} assessment={assessment} isOwner={isOwner} />
        </Column>
      </Touchable>
      {patient.archived && isOwner && (
        <RestoreButton patient={patient} variant="outline" style={styles.restoreButton} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0 },
  alertCard: { borderWidth: 1, borderColor: TONES.red.color },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  chips: { marginTop: SPACING.xs },
  restoreButton: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
});
