import { useNavigation } from '@react-navigation/native';

import { getConsultationResource } from '../../api/resources';
import { OverflowMenu } from '../../components/BottomSheet';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { NoDataScreen, StaleDataBanner } from '../../components/ServerStates';
import { applySyncedConclusion } from '../../domain/consultations';
import { useEpisode } from '../../hooks/useEpisodes';
import { useServerAction } from '../../hooks/useServerAction';
import { useServerData } from '../../hooks/useServerData';
import { t } from '../../i18n';
import { withdrawConsultation } from '../../store/consultationActions';
import { requestConfirmation, showSnackbar } from '../../store/feedbackStore';
import { formatRecording } from '../ctg/ctgText';
import { formatPatient } from './consultationText';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { StatusCard } from './StatusCard';
import { useThreadScroll } from './useThreadScroll';

async function confirmWithdrawal({ id, patientName }) {
  const isConfirmed = await requestConfirmation({
    title: t('consultations.withdraw.title'),
    message: t('consultations.withdraw.message', { name: patientName }),
    confirmLabel: t('consultations.withdraw.confirm'),
    tone: 'red',
  });
  if (!isConfirmed) return;
  await withdrawConsultation(id);
  showSnackbar(t('consultations.withdraw.done'));
}

function ThreadMenu({ consultation }) {
  const navigation = useNavigation();
  const withdrawal = useServerAction(() => confirmWithdrawal(consultation));
  const { id: consultationId, pregnancyId } = consultation;
  return (
    <OverflowMenu
      actions={[
        {
          icon: 'pregnant-woman',
          title: t('consultations.openPatient'),
          onPress: () => navigation.navigate('PatientDetail', { pregnancyId }),
        },
        {
          icon: 'assignment',
          title: t('consultations.summary.title'),
          subtitle: t('consultations.summary.subtitle'),
          onPress: () => navigation.navigate('ConsultationSummary', { consultationId }),
        },
        {
          icon: 'block',
          tone: 'red',
          title: t('consultations.withdraw.action'),
          onPress: withdrawal.runAction,
        },
      ]}
    />
  );
}

function Thread({ query }) {
  const navigation = useNavigation();
  const episode = useEpisode(query.data.pregnancyId);
  const consultation = applySyncedConclusion(query.data, episode?.ctgConclusions ?? []);
  const scrollRef = useThreadScroll(consultation);
  return (
    <Screen
      title={t('consultations.title')}
      subtitle={formatPatient(consultation)}
      headerTrailing={
        consultation.status !== 'withdrawn' && <ThreadMenu consultation={consultation} />
      }
      footer={<MessageComposer consultation={consultation} />}
      scrollRef={scrollRef}
      onRefresh={query.refetch}
    >
      <StaleDataBanner query={query} />
      <StatusCard consultation={consultation} />
      <Card isCompact>
        <ListRow
          icon="monitor-heart"
          tone="accent"
          title={t('ctg.title')}
          subtitle={formatRecording(consultation.ctg)}
          onPress={() => navigation.navigate('CtgDetail', { ctgId: consultation.ctgId })}
        />
      </Card>
      <MessageList consultation={consultation} />
    </Screen>
  );
}

/** The midwife's view of a consultation. */
export function ConsultationScreen({ route }) {
  const query = useServerData(getConsultationResource(route.params.consultationId));
  if (!query.data) return <NoDataScreen feature="consultations" query={query} />;
  return <Thread key={query.data.id} query={query} />;
}
