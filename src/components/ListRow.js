import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, IconCircle } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

/**
 * A row inside a card. `leading` defaults to `icon` in a circle of `tone`, and `trailing` to a
 * chevron when the row can be pressed. `children` go under the subtitle.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  children,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;
  const hasChevron = containerProps.onPress && trailing === undefined;
  return (
    <Container style={styles.row} {...containerProps}>
      {icon ? <IconCircle name={icon} tone={tone} /> : leading}
      <Column isExpanded>
        <AppText variant="emphasis">{title}</AppText>
        {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
        {children}
      </Column>
      {hasChevron ? <Icon name="chevron-right" /> : trailing}
    </Container>
  );
}

/** A label with its read-only value. A long value moves under the label. */
export function DetailRow({ label, value, tone }) {
  return (
    <View style={styles.detailRow}>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="emphasis" tone={tone}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
