import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/Banner';
import { listSuggestions } from '../../domain/suggestions';
import { t } from '../../i18n';
import { formatSuggestion, getRiskName } from '../../i18n/clinicalText';
import { useClockStore } from '../../store/clockStore';
import { acceptSuggestion, dismissSuggestion } from './riskActions';

function SuggestionBanner({ pregnancyId, suggestion }) {
  const { code, isSensitive } = suggestion;
  const actions = [
    {
      label: t('clinical.suggestions.dismiss'),
      tone: 'neutral',
      onPress: () => dismissSuggestion(pregnancyId, code),
    },
    {
      label: t('clinical.suggestions.accept'),
      icon: 'check',
      onPress: () => acceptSuggestion(pregnancyId, code),
    },
  ];
  return (
    <Banner
      icon="lightbulb-outline"
      title={`${isSensitive ? getRiskName(code) : formatSuggestion(suggestion)}.`}
      message={t('clinical.suggestions.question')}
      actions={actions}
    />
  );
}

/** The factors that findings suggest. With `isMasked`, sensitive ones only lead to Risk Factors. */
export function SuggestionBanners({ episode, isMasked }) {
  const navigation = useNavigation();
  const pregnancyId = episode.pregnancy.id;
  const suggestions = listSuggestions(episode, useClockStore());
  const namedSuggestions = suggestions.filter(({ isSensitive }) => !(isMasked && isSensitive));
  const reviewAction = {
    label: t('patients.detail.review'),
    onPress: () => navigation.navigate('RiskFactors', { pregnancyId }),
  };
  return (
    <>
      {namedSuggestions.map((suggestion) => (
        <SuggestionBanner key={suggestion.code} pregnancyId={pregnancyId} suggestion={suggestion} />
      ))}
      {namedSuggestions.length < suggestions.length && (
        <Banner
          icon="lock-outline"
          message={t('clinical.suggestions.sensitive')}
          actions={[reviewAction]}
        />
      )}
    </>
  );
}
