import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

function renderCell({ label, value, tone, onPress }) {
  const Cell = onPress ? Touchable : View;
  return (
    <Cell key={label} accessible onPress={onPress} style={styles.cell}>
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
  if (stats.length !== 4) return <View style={styles.grid}>{stats.map(renderCell)}</View>;
  return (
    <View style={styles.grid}>
      <View style={styles.pair}>{stats.slice(0, 2).map(renderCell)}</View>
      <View style={styles.pair}>{stats.slice(2).map(renderCell)}</View>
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
  pair: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row' },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 64,
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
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
