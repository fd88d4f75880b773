import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { AppText } from '../AppText';
import { Row } from '../Layout';

function Marker({ color, isHollow, isDashed }) {
  const fill = { backgroundColor: color };
  if (!isDashed) return <View style={[styles.dot, { borderColor: color }, !isHollow && fill]} />;
  return (
    <View style={styles.dashes}>
      <View style={[styles.dash, fill]} />
      <View style={[styles.dash, fill]} />
    </View>
  );
}

/** `items` are `{ label, color, isHollow, isDashed }`. `axisTitle` stands at the right. */
export function Legend({ items, axisTitle }) {
  if (items.length === 0 && !axisTitle) return null;
  return (
    <View style={styles.legend}>
      {items.map(({ label, color, isHollow, isDashed }) => (
        <Row key={label} gap="xs">
          {color && <Marker color={color} isHollow={isHollow} isDashed={isDashed} />}
          <AppText variant="caption">{label}</AppText>
        </Row>
      ))}
      {Boolean(axisTitle) && (
        <AppText variant="caption" style={styles.axisTitle}>
          {axisTitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  dot: { width: 9, height: 9, borderWidth: 2, borderRadius: RADII.pill },
  dashes: { flexDirection: 'row', gap: 3 },
  dash: { width: 6, height: 2 },
  axisTitle: { marginLeft: 'auto' },
});
