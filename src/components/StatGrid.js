import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

function StatCell({ stat: { label, value, tone, onPress }, isHalfWidth, onLayout }) {
  const Cell = onPress ? Touchable : View;
  return (
    <Cell
      accessible
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.cell, isHalfWidth && styles.halfWidth]}
    >
      <View style={styles.separator} />
      <AppText variant="measurement" tone={tone} isCentered>
        {value ?? '–'}
      </AppText>
      <AppText variant="caption" isCentered>
        {label}
      </AppText>
    </Cell>
  );
}

/**
 * Figures side by side. `stats` are `{ label, value, tone, onPress }`; a missing value shows a dash.
 * Four cells that do not fit in one row form two rows of two.
 */
export function StatGrid({ stats }) {
  const windowWidth = useWindowDimensions().width;
  const [wrappedAtWidth, setWrappedAtWidth] = useState(null);

  // Nested rows of two would always wrap, as Yoga gives a row with growing cells the full width.
  function handleCellLayout(event) {
    if (stats.length === 4 && event.nativeEvent.layout.y > 0) setWrappedAtWidth(windowWidth);
  }

  return (
    <View style={styles.grid}>
      {stats.map((stat) => (
        <StatCell
          key={stat.label}
          stat={stat}
          isHalfWidth={wrappedAtWidth === windowWidth}
          onLayout={handleCellLayout}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderRadius: RADII.button,
    backgroundColor: COLORS.inset,
  },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 64,
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  halfWidth: { flexBasis: '40%' },
  // The separator of a row's first cell lies outside the grid and is clipped.
  separator: {
    position: 'absolute',
    left: -1,
    top: SPACING.md,
    bottom: SPACING.md,
    width: 1,
    backgroundColor: COLORS.divider,
  },
});
