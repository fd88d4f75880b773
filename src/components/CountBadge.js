import { StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING, TONES } from '../constants/theme';
import { AppText } from './AppText';

/** A number on the top right corner of its parent, whose accessibility label must include it. */
export function CountBadge({ count, tone }) {
  const style = [styles.badge, { backgroundColor: TONES[tone].color }];
  return (
    <AppText variant="chip" isCentered aria-hidden style={style}>
      {count}
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: -SPACING.xs,
    minWidth: SPACING.lg,
    overflow: 'hidden',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.chip,
    color: COLORS.onSolid,
    pointerEvents: 'none',
  },
});
