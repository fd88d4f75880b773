import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Legend } from '../../../components/charts/Legend';
import { Column, Row } from '../../../components/Layout';
import { COLORS, SPACING, TONES } from '../../../constants/theme';
import { t } from '../../../i18n';
import { TraceChart } from './TraceChart';

export function TraceCaption() {
  return (
    <Row isWrapping isSpaced style={styles.caption}>
      <AppText variant="caption">{t('ctg.chart.fhr')}</AppText>
      <AppText variant="caption">{t('ctg.chart.scale')}</AppText>
    </Row>
  );
}

export function TraceLegend() {
  return (
    <Legend
      items={[
        { label: t('ctg.chart.baseline'), color: COLORS.text, isDashed: true },
        { label: t('ctg.chart.deceleration'), color: TONES.amber.color },
      ]}
    />
  );
}

/** `trailing` is an element beside the legend. */
export function TraceCard({ trace, trailing }) {
  return (
    <Card style={styles.card}>
      <TraceCaption />
      <TraceChart trace={trace} />
      <Row>
        <Column isExpanded>
          <TraceLegend />
        </Column>
        {trailing}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  caption: { rowGap: 0 },
});
