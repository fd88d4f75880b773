import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING, TONES } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `options` are `{ value, label, icon }`. */
export function SegmentedControl({ options, value, onChange }) {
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
            style={styles.target}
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
  target: { flexGrow: 1, flexShrink: 1, minHeight: SIZES.touchTarget, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.button - SPACING.xs,
  },
  padded: { paddingHorizontal: SPACING.md },
  selected: { backgroundColor: TONES.primary.background },
});
