import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { findLatestConclusion } from '../../domain/consultations';
import { t } from '../../i18n';
import { joinParts } from '../../i18n/format';
import { ConclusionPanel } from './Conclusion';
import { formatInstant } from './ctgText';
import { ReferralButton } from './ReferralButton';

/** The latest conclusion on the patient's record, which is synced and so readable offline. */
export function CtgConclusionCard({ episode }) {
  const navigation = useNavigation();
  const record = findLatestConclusion(episode);
  if (!record) return null;

  const { consultationId, conclusion, advice } = record;
  return (
    <Card>
      <ListRow
        icon="monitor-heart"
        tone="accent"
        title={t('consultations.conclusionTitle')}
        subtitle={joinParts(formatInstant(record.recordedAt), record.obstetricianName)}
        onPress={() => navigation.navigate('Consultation', { consultationId })}
      />
      <ConclusionPanel conclusion={conclusion} advice={advice} />
      {conclusion !== 'reassuring' && (
        <ReferralButton
          pregnancyId={episode.pregnancy.id}
          recordedAt={record.recordedAt}
          answer={record}
        />
      )}
    </Card>
  );
}
