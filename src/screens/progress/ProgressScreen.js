import { useState } from 'react';

import { IconButton } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAssessment } from '../../hooks/useAssessment';
import { t } from '../../i18n';
import { useClockStore } from '../../store/clockStore';
import { syncNow } from '../../store/syncStore';
import { AlertCard } from '../patients/detail/AlertCard';
import { formatSubtitle } from '../sessions/sessionText';
import { withRecords } from '../sessions/withRecords';
import { BirthCard } from './BirthCard';
import { CareCard } from './CareCard';
import { ContactsCard } from './ContactsCard';
import { KfCard } from './KfCard';
import { OverviewCard } from './OverviewCard';
import { ShareRecordSheet } from './ShareRecordSheet';
import { TrendCard } from './TrendCard';
import { useDocumentSharing } from './useDocumentSharing';
import { useProgress } from './useProgress';

const PERIODS = ['postnatal', 'pregnancy'];

function EpisodeProgress({ episode, navigation }) {
  const assessment = useAssessment(episode);
  const progress = useProgress(episode);
  const now = useClockStore((clock) => clock.now);
  const sharing = useDocumentSharing();
  const [period, setPeriod] = useState(PERIODS[0]);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const postnatal = period === 'postnatal' ? progress.postnatal : null;

  function handleOpenSession(sessionId) {
    navigation.navigate('SessionDetail', { pregnancyId: episode.pregnancy.id, sessionId });
  }

  return (
    <Screen
      title={t('progress.title')}
      subtitle={episode.pregnancy.closedOn ? episode.patient.name : formatSubtitle(episode, now)}
      headerTrailing={
        <IconButton
          icon="share"
          label={t('documents.record.share')}
          onPress={() => setIsShareSheetOpen(true)}
        />
      }
      onRefresh={syncNow}
    >
      <AlertCard pregnancyId={episode.pregnancy.id} alerts={assessment.alerts} />
      <OverviewCard episode={episode} assessment={assessment} progress={progress} />
      {progress.postnatal && (
        <SegmentedControl
          options={PERIODS.map((value) => ({ value, label: t(`progress.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      )}
      {postnatal ? (
        <>
          <BirthCard end={postnatal.end} gaDays={assessment.gaDays} />
          <KfCard kfItems={postnatal.kfItems} onOpenSession={handleOpenSession} />
        </>
      ) : (
        <>
          <ContactsCard contacts={progress.contacts} />
          <CareCard careItems={progress.careItems} />
        </>
      )}
      {(postnatal ?? progress).trends.map((trend) => (
        <TrendCard key={trend.code} trend={trend} onOpenSession={handleOpenSession} />
      ))}
      {isShareSheetOpen && (
        <ShareRecordSheet
          episode={episode}
          sharing={sharing}
          onClose={() => setIsShareSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

export const ProgressScreen = withRecords(EpisodeProgress);
