import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Chip, SyncChip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { t } from '../../i18n';
import { useClockStore } from '../../store/clockStore';
import { StageChip } from '../patients/StageChip';
import { formatPregnancyTime } from '../sessions/sessionText';
import { SummaryBanners } from './SummaryBanners';
import { Timeline } from './Timeline';

function formatTitle(episode, { status, gaDays }, now) {
  const hasAge = status === 'postnatal' || (status !== 'closed' && gaDays !== null);
  return hasAge ? formatPregnancyTime(episode, now) : t('progress.overview');
}

function UndatedBanner({ pregnancyId }) {
  const navigation = useNavigation();
  const action = {
    label: t('progress.timeline.addDates'),
    onPress: () => navigation.navigate('PatientForm', { pregnancyId }),
  };
  return <Banner icon="event" message={t('progress.timeline.undated')} actions={[action]} />;
}

/** The timeline, with a summary of the verdicts and of the care that is due. */
export function OverviewCard({ episode, assessment, progress }) {
  const now = useClockStore((clock) => clock.now);
  const isOpen = assessment.status !== 'closed';
  const chips = (
    <Row isWrapping>
      {isOpen && assessment.isHighRisk && <Chip tone="red" label={t('clinical.highRisk')} />}
      {!isOpen && <StageChip pregnancy={episode.pregnancy} assessment={assessment} />}
      <SyncChip record={episode} />
    </Row>
  );
  return (
    <Card title={formatTitle(episode, assessment, now)} trailing={chips}>
      {progress.timeline ? (
        <Timeline progress={progress} pregnancy={episode.pregnancy} />
      ) : (
        <UndatedBanner pregnancyId={episode.pregnancy.id} />
      )}
      {isOpen && (
        <SummaryBanners
          pregnancyId={episode.pregnancy.id}
          assessment={assessment}
          progress={progress}
        />
      )}
    </Card>
  );
}
