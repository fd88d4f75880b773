import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING, TONES } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * `options` are `{ value, label, icon }`. With `isCompact` it is as wide as its labels; otherwise
 * Yoga gives it the full width, also beside other content.
 */
export function SegmentedControl({ options, value, onChange, isCompact }) {
  return (
    <View role="tablist" style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'primary' : 'neutral';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isCompact && styles.growing]}
          >
            <View
              style={[styles.segment, !option.icon && styles.padded, isSelected && styles.selected]}
            >
              {option.icon && <Icon name={option.icon} tone={tone} size={SIZES.smallIcon} />}
              <AppText variant="label" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderRadius: RADII.button, backgroundColor: COLORS.surface },
  target: { flexShrink: 1, padding: SPACING.xs },
  growing: { flexGrow: 1 },
  segment: {
    minHeight: SIZES.touchTarget - 2 * SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.button - SPACING.xs,
  },
  padded: { paddingHorizontal: SPACING.md },
  selected: { backgroundColor: TONES.primary.background },
});
