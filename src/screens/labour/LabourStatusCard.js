import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { SyncChip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { isUnderCare } from '../../domain/agenda';
import { getLabourStage } from '../../domain/partograph';
import { getPregnancyStatus } from '../../domain/pregnancyStatus';
import { t } from '../../i18n';
import { formatDateTime, formatTime, joinParts } from '../../i18n/format';
import { AlertCard } from '../patients/detail/AlertCard';
import { FindingBanner } from '../sessions/form/FindingBanners';
import { getSessionParams } from '../sessions/withRecords';
import { DueChips } from './DueChips';
import { recordPlacentaNow } from './labourActions';
import { getKnownStage, getProgressStatus, isLabourOngoing } from './labourState';
import { LatestValues } from './LatestValues';
import { useLabourFindings } from './useLabourFindings';

/** The action line has no entry, because it raises an alert. */
const PROGRESS_TONES = { latent: 'primary', normal: 'green', alert: 'amber', second: 'primary' };

function ProgressBanner({ session, hasFindings }) {
  const status = getProgressStatus(session);
  const tone = PROGRESS_TONES[status];
  // A green banner beside an abnormal finding would read as reassurance.
  if (!tone || (tone === 'green' && hasFindings)) return null;
  return <Banner tone={tone} {...t(`labour.status.${status}`)} />;
}

/** The next step is shown only while she is still pregnant. */
function DispositionBanner({ session: { pregnancyId, fields }, episode }) {
  const navigation = useNavigation();
  const { title, message } = t(`labour.status.${fields.disposition}`);
  if (getPregnancyStatus(episode) !== 'pregnant') return <Banner tone="neutral" title={title} />;
  const outcomeAction = {
    label: t('pregnancies.outcome.record'),
    onPress: () => navigation.navigate('OutcomeForm', { pregnancyId }),
  };
  const actions = fields.disposition === 'referred' ? [outcomeAction] : [];
  return <Banner title={title} message={message} actions={actions} />;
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

/** The latest values and what they call for. `dueChecks` come from `listDueObservations`. */
export function LabourStatusCard({ session, episode, dueChecks }) {
  const isObserved = dueChecks.length > 0;
  const findings = useLabourFindings(session, episode);
  const alerts = findings.filter(({ kind }) => kind === 'alert');
  const otherFindings = findings.filter(({ kind }) => kind !== 'alert');
  const { stage, startedAt } = getLabourStage(session);
  const caption =
    isObserved && getKnownStage(session)
      ? joinParts(
          t(`clinical.labourStages.${stage}`),
          t('labour.stageSince', { time: formatTime(startedAt) }),
        )
      : t('labour.admittedAt', { time: formatDateTime(session.date) });

  return (
    <>
      <AlertCard alerts={alerts} pregnancyId={session.pregnancyId} />
      <Card>
        <Row isSpaced isWrapping>
          <AppText variant="label">{caption}</AppText>
          <SyncChip record={session} />
        </Row>
        <LatestValues session={session} findings={findings} />
        {isObserved && <DueChips checks={dueChecks} />}
        {otherFindings.map((finding) => (
          <FindingBanner key={finding.code} finding={finding} />
        ))}
        {isLabourOngoing(session, episode) && (
          <ProgressBanner session={session} hasFindings={findings.length > 0} />
        )}
        {session.fields.disposition && <DispositionBanner session={session} episode={episode} />}
        {stage === 'third' && isUnderCare(episode) && (
          <PlacentaPrompt session={session} isObserved={isObserved} />
        )}
      </Card>
    </>
  );
}
