import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { SPACING, TONE_ICONS } from '../../../constants/theme';
import { t } from '../../../i18n';
import { formatRiskChip } from '../../../i18n/clinicalText';

function RiskHeading({ assessment: { risks, isHighRisk } }) {
  if (risks.length === 0) return <AppText variant="label">{t('clinical.noActiveFactor')}</AppText>;
  return (
    <AppText variant="heading" tone={isHighRisk ? 'red' : 'amber'}>
      {isHighRisk ? t('clinical.highRisk') : t('patients.riskCount', { count: risks.length })}
    </AppText>
  );
}

/** The active factors and the KSPR score. It opens Risk Factors. */
export function RiskSummary({ pregnancyId, assessment }) {
  const navigation = useNavigation();
  const { risks, ksprScore: score, ksprBand: band } = assessment;
  return (
    <Touchable
      accessibilityHint={t('patients.detail.openRiskFactors')}
      onPress={() => navigation.navigate('RiskFactors', { pregnancyId })}
      style={styles.summary}
    >
      <Row>
        <Row isWrapping isSpaced gap="xs" style={styles.heading}>
          <RiskHeading assessment={assessment} />
          {band && (
            <AppText variant="secondary" tone={band === 'KRST' ? 'red' : undefined}>
              {t('clinical.kspr.summary', { score, band })}
            </AppText>
          )}
        </Row>
        <Icon name="chevron-right" />
      </Row>
      {risks.length > 0 && (
        <Row isWrapping gap="xs">
          {risks.map((risk) => (
            <Chip
              key={risk.code}
              tone={risk.severity}
              icon={risk.severity === 'red' ? TONE_ICONS.red : undefined}
              label={formatRiskChip(risk)}
            />
          ))}
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingVertical: SPACING.md },
  heading: { flex: 1 },
});
