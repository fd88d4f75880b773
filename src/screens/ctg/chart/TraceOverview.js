import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Path, Svg } from 'react-native-svg';

import { COLORS, SIZES, SPACING, TONES } from '../../../constants/theme';
import { buildOverviewPath } from '../../../domain/ctgGeometry';
import { t } from '../../../i18n';
import { formatDuration } from '../ctgText';

export const OVERVIEW_HEIGHT = SIZES.touchTarget;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const OverviewLine = memo(function OverviewLine({ fhr, width }) {
  const size = { width, height: OVERVIEW_HEIGHT };
  return (
    <Svg {...size}>
      <Path
        d={buildOverviewPath(fhr, size)}
        fill="none"
        stroke={COLORS.inputBorder}
        strokeLinejoin="round"
      />
    </Svg>
  );
});

/** The whole trace with the visible window. A tap or a drag calls `onSeek(startSec)`. */
export function TraceOverview({ trace, width, startSec, windowSec, onSeek }) {
  const { fhr, durationSec } = trace;
  const secondWidth = width / durationSec;
  const windowStyle = {
    left: startSec * secondWidth,
    width: Math.min(windowSec * secondWidth, width),
  };

  const centerWindow = ({ x }) => onSeek(x / secondWidth - windowSec / 2);
  const gesture = Gesture.Race(
    // The offset leaves a vertical drag to the screen's scroll view.
    Gesture.Pan().runOnJS(true).activeOffsetX([-SPACING.xs, SPACING.xs]).onUpdate(centerWindow),
    Gesture.Tap().runOnJS(true).onEnd(centerWindow),
  );

  function handleAccessibilityAction({ nativeEvent }) {
    onSeek(startSec + (nativeEvent.actionName === 'increment' ? windowSec : -windowSec));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('ctg.chart.overview')}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.round(startSec)}
        aria-valuetext={formatDuration(Math.round(startSec))}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.strip}
      >
        <OverviewLine fhr={fhr} width={width} />
        <View style={[styles.window, windowStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: OVERVIEW_HEIGHT,
    overflow: 'hidden',
    borderRadius: SPACING.sm,
    backgroundColor: COLORS.inset,
  },
  window: {
    position: 'absolute',
    height: OVERVIEW_HEIGHT,
    borderWidth: 2,
    borderRadius: SPACING.sm,
    borderColor: TONES.primary.color,
    backgroundColor: `${TONES.primary.color}1F`,
  },
});
