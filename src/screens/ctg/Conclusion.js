import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { RADII, SPACING, TONE_ICONS, TONES } from '../../constants/theme';
import { useEpisode } from '../../hooks/useEpisodes';
import { t } from '../../i18n';
import { formatFieldValue } from '../../i18n/clinicalText';
import { formatInstant } from './ctgText';

export const CONCLUSION_TONES = { reassuring: 'green', suspicious: 'amber', pathological: 'red' };

export const formatConclusion = (conclusion) => formatFieldValue('conclusion', conclusion);

export function formatReferralReason({ recordedAt, conclusion, obstetricianName, advice }) {
  const finding = t('consultations.referralReason', {
    time: formatInstant(recordedAt),
    conclusion: formatConclusion(conclusion),
  });
  return `${finding} ${obstetricianName}: ${advice}`;
}

export function ConclusionChip({ conclusion }) {
  const tone = CONCLUSION_TONES[conclusion];
  return <Chip tone={tone} icon={TONE_ICONS[tone]} label={formatConclusion(conclusion)} />;
}

/** The obstetrician's conclusion with her advice, inside a card. */
export function ConclusionPanel({ conclusion, advice }) {
  const tone = CONCLUSION_TONES[conclusion];
  return (
    <>
      <Row gap="md" accessible style={[styles.panel, { backgroundColor: TONES[tone].background }]}>
        <Icon name={TONE_ICONS[tone]} tone={tone} />
        <Column isExpanded>
          <AppText variant="caption" tone={tone}>
            {t('consultations.conclusion')}
          </AppText>
          <AppText variant="title" tone={tone}>
            {formatConclusion(conclusion)}
          </AppText>
        </Column>
      </Row>
      <AppText selectable>{advice}</AppText>
    </>
  );
}

/** Opens the referral form with `reason`. It renders nothing unless the pregnancy is open. */
export function ReferralButton({ pregnancyId, reason }) {
  const navigation = useNavigation();
  const episode = useEpisode(pregnancyId);
  if (!episode || episode.pregnancy.closedOn) return null;
  return (
    <Button
      variant="outline"
      icon="description"
      label={t('consultations.createReferral')}
      onPress={() => navigation.navigate('ReferralForm', { pregnancyId, reason })}
    />
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.md, borderRadius: RADII.input },
});
