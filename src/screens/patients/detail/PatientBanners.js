import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../../components/Banner';
import { getPregnancyPrompt } from '../../../domain/pregnancyStatus';
import { t } from '../../../i18n';
import { formatPrompt } from '../../../i18n/clinicalText';
import { useCurrentEpisode } from '../useCurrentEpisode';

/** The summary card already shows the days over, so the `past_edd` prompt has no banner. */
const PROMPT_BANNERS = {
  doctor_review: { tone: 'amber', action: 'refer', routeName: 'ReferralForm' },
  record_outcome: { tone: 'amber', action: 'recordOutcome', routeName: 'OutcomeForm' },
  offer_closure: { tone: 'primary', action: 'close', routeName: 'ClosePregnancy' },
};

export function PromptBanner({ pregnancyId, assessment }) {
  const navigation = useNavigation();
  const prompt = getPregnancyPrompt(assessment);
  const banner = PROMPT_BANNERS[prompt?.code];
  if (!banner || (prompt.code === 'doctor_review' && assessment.openReferral)) return null;
  const action = {
    label: t(`patients.actions.${banner.action}`),
    onPress: () => navigation.navigate(banner.routeName, { pregnancyId }),
  };
  return <Banner tone={banner.tone} message={formatPrompt(prompt)} actions={[action]} />;
}

/** Says that the record is archived, superseded by a later pregnancy, or refused by the server. */
export function RecordStateBanners({ episode }) {
  const navigation = useNavigation();
  const currentEpisode = useCurrentEpisode(episode.patient.id);
  const openCurrentAction = {
    label: t('patients.detail.openCurrent'),
    onPress: () => navigation.setParams({ pregnancyId: currentEpisode.pregnancy.id }),
  };
  const reviewAction = {
    label: t('patients.detail.review'),
    onPress: () => navigation.navigate('Sync'),
  };
  return (
    <>
      {episode.patient.archived && (
        <Banner
          tone="neutral"
          icon="archive"
          title={t('patients.detail.archivedTitle')}
          message={t('patients.detail.archivedMessage')}
        />
      )}
      {currentEpisode !== episode && (
        <Banner
          icon="history"
          message={t('patients.detail.earlierPregnancy')}
          actions={[openCurrentAction]}
        />
      )}
      {episode.needsAttention && (
        <Banner
          tone="amber"
          icon="sync-problem"
          message={t('patients.detail.rejectedMessage')}
          actions={[reviewAction]}
        />
      )}
    </>
  );
}
