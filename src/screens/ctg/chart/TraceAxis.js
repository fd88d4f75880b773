import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../constants/theme';
import { t } from '../../../i18n';
import { MAX_LABEL_FONT_SCALE } from './TraceTile';

export const AXIS_WIDTH = 32;
const LABEL_HEIGHT = 24;

function AxisLabel({ centerY, style, children }) {
  return (
    <View style={[styles.label, { top: centerY - LABEL_HEIGHT / 2 }, style]}>
      <AppText variant="caption" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} numberOfLines={1}>
        {children}
      </AppText>
    </View>
  );
}

/** The value labels, which stay in place while the paper scrolls. */
export const TraceAxis = memo(function TraceAxis({ paper }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {paper.ticks.map(({ value, y }) => (
        <AxisLabel key={y} centerY={y} style={styles.tick}>
          {value}
        </AxisLabel>
      ))}
      <AxisLabel centerY={paper.tocoTop - LABEL_HEIGHT / 2} style={styles.title}>
        {t('ctg.chart.toco')}
      </AxisLabel>
    </View>
  );
});

const styles = StyleSheet.create({
  label: { position: 'absolute', height: LABEL_HEIGHT, justifyContent: 'center' },
  tick: { width: AXIS_WIDTH - SPACING.xs, alignItems: 'flex-end' },
  title: { left: AXIS_WIDTH },
});
