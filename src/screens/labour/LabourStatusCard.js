import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { SyncChip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { isUnderCare } from '../../domain/agenda';
import { getLabourStage } from '../../domain/partograph';
import { t } from '../../i18n';
import { formatAlert } from '../../i18n/clinicalText';
import { formatDateTime, formatTime, joinParts } from '../../i18n/format';
import { FindingBanner } from '../sessions/form/FindingBanners';
import { getSessionParams } from '../sessions/withRecords';
import { recordPlacentaNow } from './labourActions';
import { getProgressStatus, isLabourOngoing } from './labourState';
import { LatestValues } from './LatestValues';
import { useLabourFindings } from './useLabourFindings';

/** The action line has no entry, because it raises an alert. */
const STATUS_TONES = {
  latent: 'primary',
  normal: 'green',
  alert: 'amber',
  second: 'primary',
  referred: 'amber',
  not_in_labour: 'neutral',
};

function AlertBanner({ alerts, pregnancyId }) {
  const navigation = useNavigation();
  const isActedOn = alerts.every((alert) => alert.isActedOn);
  const referAction = {
    label: t('labour.refer'),
    onPress: () => navigation.navigate('ReferralForm', { pregnancyId }),
  };
  return (
    <Banner
      tone="red"
      icon="local-hospital"
      title={t(isActedOn ? 'labour.status.actedOn' : 'clinical.findingAdvice.alert')}
      message={alerts.map((alert) => `${formatAlert(alert)}.`).join(' ')}
      actions={isActedOn ? [] : [referAction]}
    />
  );
}

function StatusBanner({ session, episode, hasFindings }) {
  const status = isLabourOngoing(session, episode)
    ? getProgressStatus(session)
    : session.fields.disposition;
  const tone = STATUS_TONES[status];
  // A green banner beside an abnormal finding would read as reassurance.
  if (!tone || (tone === 'green' && hasFindings)) return null;
  return <Banner tone={tone} {...t(`labour.status.${status}`)} />;
}

function PlacentaPrompt({ session, isObserved }) {
  const navigation = useNavigation();
  const chooseAction = {
    label: t('labour.placenta.chooseTime'),
    onPress: () => navigation.navigate('DeliveryForm', getSessionParams(session)),
  };
  const nowAction = { label: t('labour.placenta.now'), onPress: () => recordPlacentaNow(session) };
  return (
    <Banner
      tone="amber"
      icon="schedule"
      title={t('labour.placenta.title')}
      message={t('labour.placenta.message')}
      actions={isObserved ? [chooseAction, nowAction] : [chooseAction]}
    />
  );
}

/** The latest values and what they call for. `isObserved` holds while observations are due. */
export function LabourStatusCard({ session, episode, isObserved }) {
  const findings = useLabourFindings(session, episode);
  const alerts = findings.filter(({ kind }) => kind === 'alert');
  const risks = findings.filter(({ kind }) => kind === 'risk');
  const { stage, startedAt } = getLabourStage(session);
  const caption = isObserved
    ? joinParts(
        t(`clinical.labourStages.${stage}`),
        t('labour.stageSince', { time: formatTime(startedAt) }),
      )
    : t('labour.admittedAt', { time: formatDateTime(session.date) });

  return (
    <Card>
      <Row isSpaced isWrapping>
        <AppText variant="label">{caption}</AppText>
        <SyncChip record={session} />
      </Row>
      <LatestValues session={session} findings={findings} />
      {alerts.length > 0 && <AlertBanner alerts={alerts} pregnancyId={session.pregnancyId} />}
      {risks.map((risk) => (
        <FindingBanner key={risk.code} finding={risk} />
      ))}
      <StatusBanner session={session} episode={episode} hasFindings={findings.length > 0} />
      {stage === 'third' && isUnderCare(episode) && (
        <PlacentaPrompt session={session} isObserved={isObserved} />
      )}
    </Card>
  );
}
