import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { findReferralAfterTrace } from '../../domain/consultations';
import { useAssessment } from '../../hooks/useAssessment';
import { useEpisode } from '../../hooks/useEpisodes';
import { t } from '../../i18n';
import { formatConclusion } from './Conclusion';
import { formatInstant } from './ctgText';

const ONGOING_STATUSES = ['pregnant', 'intrapartum'];

function formatReason(recordedAt, { conclusion, obstetricianName, advice }) {
  const finding = t('consultations.referralReason', {
    time: formatInstant(recordedAt),
    conclusion: formatConclusion(conclusion),
  });
  return `${finding} ${obstetricianName}: ${advice}`;
}

/**
 * Opens the referral that followed the trace of `recordedAt`, or else a new one whose reason is the
 * optional `answer`. It renders nothing once the pregnancy has ended.
 */
export function ReferralButton({ pregnancyId, recordedAt, answer }) {
  const navigation = useNavigation();
  const assessment = useAssessment(useEpisode(pregnancyId));
  if (!ONGOING_STATUSES.includes(assessment?.status)) return null;
  const referral = findReferralAfterTrace(assessment, recordedAt);

  function handlePress() {
    if (referral) {
      navigation.navigate('ReferralDetail', { pregnancyId, referralId: referral.id });
    } else {
      const reason = answer && formatReason(recordedAt, answer);
      navigation.navigate('ReferralForm', { pregnancyId, reason });
    }
  }

  return (
    <Button
      variant="outline"
      icon="description"
      label={t(referral ? 'consultations.openReferral' : 'consultations.createReferral')}
      onPress={handlePress}
    />
  );
}
