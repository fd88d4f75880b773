import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip, SyncChip } from '../../../components/Chip';
import { Column, Row } from '../../../components/Layout';
import { SPACING } from '../../../constants/theme';
import { EDD_GA_DAYS, getTrimester } from '../../../domain/gestation';
import { getPregnancyEnd } from '../../../domain/pregnancyStatus';
import { t } from '../../../i18n';
import { formatFieldValue, getFieldLabel } from '../../../i18n/clinicalText';
import { formatGestationalAge, formatLongDate, joinParts } from '../../../i18n/format';
import { useClockStore } from '../../../store/clockStore';
import { GestationRing } from '../GestationRing';
import { getEddLabel } from '../patientText';
import { getPriorityChipProps } from '../PriorityChip';
import { StageChip } from '../StageChip';

const RING_SIZE = 112;
const ICON_SIZE = 88;

function KeyDate({ label, date, note, noteTone }) {
  return (
    <>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="title">{formatLongDate(date)}</AppText>
      {Boolean(note) && (
        <AppText variant="secondary" tone={noteTone}>
          {note}
        </AppText>
      )}
    </>
  );
}

function DueDate({ pregnancy, assessment: { edd, gaDays } }) {
  const navigation = useNavigation();
  if (!edd) {
    return (
      <Button
        variant="outline"
        label={t('patients.detail.addDating')}
        onPress={() => navigation.navigate('PatientForm', { pregnancyId: pregnancy.id })}
      />
    );
  }
  const isPastEdd = gaDays > EDD_GA_DAYS;
  const count = Math.abs(EDD_GA_DAYS - gaDays);
  return (
    <KeyDate
      label={getEddLabel(pregnancy)}
      date={edd}
      note={t(isPastEdd ? 'patients.detail.daysOver' : 'patients.detail.daysLeft', { count })}
      noteTone={isPastEdd ? 'amber' : undefined}
    />
  );
}

/** The delivery or outcome, or the closure of a pregnancy that has neither. */
function EndDate({ episode, assessment: { gaDays } }) {
  const timeZone = useClockStore((clock) => clock.timeZone);
  const end = getPregnancyEnd(episode, timeZone);
  const note =
    gaDays !== null && t('patients.detail.endedAtAge', { age: formatGestationalAge(gaDays) });
  if (!end) {
    return (
      <KeyDate label={getFieldLabel('closedOn')} date={episode.pregnancy.closedOn} note={note} />
    );
  }
  const label = joinParts(
    formatFieldValue('type', end.type),
    end.deliveryMode && formatFieldValue('deliveryMode', end.deliveryMode),
  );
  return <KeyDate label={label} date={end.endedOn} note={note} />;
}

export function GestationSummary({ episode, assessment }) {
  const { status, gaDays } = assessment;
  const isOngoing = status === 'pregnant' || status === 'intrapartum';
  const trimester = getTrimester(gaDays);
  return (
    <Row gap="lg">
      <GestationRing
        assessment={assessment}
        size={isOngoing ? RING_SIZE : ICON_SIZE}
        caption={t('patients.detail.ringCaption')}
      />
      <Column isExpanded>
        <Row isWrapping gap="xs" style={styles.chips}>
          <StageChip pregnancy={episode.pregnancy} assessment={assessment} />
          {status === 'pregnant' && trimester !== null && (
            <Chip tone="accent" label={t('clinical.trimester', { trimester })} />
          )}
          {status === 'intrapartum' && <Chip {...getPriorityChipProps('intrapartum')} />}
          <SyncChip record={episode} />
        </Row>
        {isOngoing ? (
          <DueDate pregnancy={episode.pregnancy} assessment={assessment} />
        ) : (
          <EndDate episode={episode} assessment={assessment} />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { marginBottom: SPACING.sm },
});
