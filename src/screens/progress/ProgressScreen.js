import { useState } from 'react';

import { IconButton } from '../../components/Button';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAssessment } from '../../hooks/useAssessment';
import { useEpisode } from '../../hooks/useEpisodes';
import { t } from '../../i18n';
import { syncNow } from '../../store/syncStore';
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

function EpisodeProgress({ episode, onOpenSession }) {
  const assessment = useAssessment(episode);
  const progress = useProgress(episode);
  const sharing = useDocumentSharing();
  const [period, setPeriod] = useState(PERIODS[0]);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const postnatal = period === 'postnatal' ? progress.postnatal : null;

  return (
    <Screen
      title={t('progress.title')}
      subtitle={episode.patient.name}
      headerTrailing={
        <IconButton
          icon="share"
          label={t('documents.record.share')}
          onPress={() => setIsShareSheetOpen(true)}
        />
      }
      onRefresh={syncNow}
    >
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
          <KfCard kfItems={postnatal.kfItems} onOpenSession={onOpenSession} />
        </>
      ) : (
        <>
          <ContactsCard contacts={progress.contacts} />
          <CareCard careItems={progress.careItems} />
        </>
      )}
      {(postnatal ?? progress).trends.map((trend) => (
        <TrendCard key={trend.code} trend={trend} onOpenSession={onOpenSession} />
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

export function ProgressScreen({ navigation, route }) {
  const { pregnancyId } = route.params;
  const episode = useEpisode(pregnancyId);
  if (!episode) return <MissingRecordScreen />;
  return (
    <EpisodeProgress
      episode={episode}
      onOpenSession={(sessionId) =>
        navigation.navigate('SessionDetail', { pregnancyId, sessionId })
      }
    />
  );
}
