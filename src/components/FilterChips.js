import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING, TONES } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A single choice among `options` (`{ value, label }`) that scrolls to the screen's edges. */
export function FilterChips({ options, value, onChange }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText variant="label" style={isSelected && styles.selectedLabel}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  selectedChip: { backgroundColor: TONES.primary.color },
  selectedLabel: { color: COLORS.onSolid },
});
