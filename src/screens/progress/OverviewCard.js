import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Chip, SyncChip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { t } from '../../i18n';
import { StageChip } from '../patients/StageChip';
import { CourseBanners } from './CourseBanners';
import { Timeline } from './Timeline';

function UndatedBanner({ pregnancyId }) {
  const navigation = useNavigation();
  const action = {
    label: t('progress.timeline.addDates'),
    onPress: () => navigation.navigate('PatientForm', { pregnancyId }),
  };
  return <Banner icon="event" message={t('progress.timeline.undated')} actions={[action]} />;
}

/** Where she is, whether she is on course and what is owed. */
export function OverviewCard({ episode, assessment, progress }) {
  const isOpen = assessment.status !== 'closed';
  const chips = (
    <Row isWrapping>
      {isOpen && assessment.isHighRisk && <Chip tone="red" label={t('clinical.highRisk')} />}
      {!isOpen && <StageChip pregnancy={episode.pregnancy} assessment={assessment} />}
      <SyncChip record={episode} />
    </Row>
  );
  return (
    <Card title={t('progress.overview')} trailing={chips}>
      {progress.timeline ? (
        <Timeline progress={progress} pregnancy={episode.pregnancy} />
      ) : (
        <UndatedBanner pregnancyId={episode.pregnancy.id} />
      )}
      {isOpen && (
        <CourseBanners
          pregnancyId={episode.pregnancy.id}
          assessment={assessment}
          progress={progress}
        />
      )}
    </Card>
  );
}
