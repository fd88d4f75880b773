import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * Figures side by side. `stats` are `{ label, value, tone, onPress }`; a missing value shows a dash.
 * Cells that do not fit move to a second row.
 */
export function StatGrid({ stats }) {
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value, tone, onPress }) => {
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
      })}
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
    minWidth: '21%',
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
