import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../constants/theme';

/** `gap` is a key of SPACING. */
export function Row({ gap = 'sm', isWrapping, isSpaced, style, ...viewProps }) {
  const modifiers = [isWrapping && styles.wrapping, isSpaced && styles.spaced];
  return <View style={[styles.row, { gap: SPACING[gap] }, modifiers, style]} {...viewProps} />;
}

/** `gap` is a key of SPACING. With `isExpanded`, the column takes its parent's free space. */
export function Column({ gap, isExpanded, style, ...viewProps }) {
  return (
    <View style={[{ gap: SPACING[gap] }, isExpanded && styles.expanded, style]} {...viewProps} />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

/** Puts a divider between its children. */
export function DividedList({ children }) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spaced: { justifyContent: 'space-between' },
  expanded: { flex: 1 },
  divider: { height: 1, backgroundColor: COLORS.divider },
});
