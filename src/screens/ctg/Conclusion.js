import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { RADII, SPACING, TONE_ICONS, TONES } from '../../constants/theme';
import { t } from '../../i18n';
import { formatFieldValue } from '../../i18n/clinicalText';

export const CONCLUSION_TONES = { reassuring: 'green', suspicious: 'amber', pathological: 'red' };

export const formatConclusion = (conclusion) => formatFieldValue('conclusion', conclusion);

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

const styles = StyleSheet.create({
  panel: { padding: SPACING.md, borderRadius: RADII.input },
});
