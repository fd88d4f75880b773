import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import {
  isAnswerOverdue,
  isAwaitingAnswer,
  OVERDUE_AFTER_MINUTES,
} from '../../domain/consultations';
import { useWaitingMinutes } from '../../hooks/useWaitingMinutes';
import { t } from '../../i18n';
import { ConclusionPanel } from '../ctg/Conclusion';
import { formatInstant } from '../ctg/ctgText';
import { ReferralButton } from '../ctg/ReferralButton';
import { formatWaitingTime } from './consultationText';
import { StatusChip } from './StatusChip';

function formatProgress(consultation, waitingMinutes) {
  if (isAwaitingAnswer(consultation)) return formatWaitingTime(waitingMinutes);
  if (consultation.status === 'withdrawn') return formatInstant(consultation.closedAt);
  return t('consultations.answeredAt', { time: formatInstant(consultation.answeredAt) });
}

export function WithdrawnBanner() {
  return (
    <Banner
      tone="amber"
      icon="block"
      title={t('consultations.withdraw.noticeTitle')}
      message={t('consultations.withdraw.noticeMessage')}
    />
  );
}

function Answer({ consultation: { pregnancyId, conclusion, advice, ctg, obstetrician } }) {
  const answer = { conclusion, advice, obstetricianName: obstetrician.name };
  return (
    <>
      <ConclusionPanel conclusion={conclusion} advice={advice} />
      <ReferralButton pregnancyId={pregnancyId} recordedAt={ctg.startedAt} answer={answer} />
    </>
  );
}

/** Tells the midwife who has her consultation, and the answer or how long it has waited. */
export function StatusCard({ consultation }) {
  const waitingMinutes = useWaitingMinutes(consultation);
  const { obstetrician, status } = consultation;
  return (
    <Card>
      <Row gap="md">
        {obstetrician ? (
          <Avatar name={obstetrician.name} />
        ) : (
          <IconCircle name="medical-services" />
        )}
        <Row gap="xs" isWrapping isSpaced style={styles.heading}>
          <Column style={styles.names}>
            <AppText variant="emphasis">
              {obstetrician?.name ?? t('consultations.noObstetrician')}
            </AppText>
            <AppText variant="secondary">{formatProgress(consultation, waitingMinutes)}</AppText>
          </Column>
          <StatusChip status={status} />
        </Row>
      </Row>
      {isAnswerOverdue(consultation, waitingMinutes) && (
        <>
          <Banner
            tone="amber"
            title={t('consultations.overdue.title', { minutes: OVERDUE_AFTER_MINUTES })}
            message={t('consultations.overdue.message')}
          />
          <ReferralButton
            pregnancyId={consultation.pregnancyId}
            recordedAt={consultation.ctg.startedAt}
          />
        </>
      )}
      {consultation.conclusion && <Answer consultation={consultation} />}
      {status === 'withdrawn' && <WithdrawnBanner />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  names: { maxWidth: '100%' },
});
