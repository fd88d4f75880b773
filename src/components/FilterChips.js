import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING, TONES } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SELECTED_CHIP_INSET = 128;

/** A single choice among `options` (`{ value, label }`) that scrolls to the screen's edges. */
export function FilterChips({ options, value, onChange }) {
  const scrollRef = useRef(null);
  const [offsetsByValue, setOffsetsByValue] = useState({});
  const selectedOffset = offsetsByValue[value] ?? 0;

  // A link from another screen can select a chip that is outside the viewport.
  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET) });
  }, [selectedOffset]);

  function handleLayout(option, { x }) {
    setOffsetsByValue((offsets) => ({ ...offsets, [option.value]: x }));
  }

  return (
    <ScrollView
      ref={scrollRef}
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
            onLayout={(event) => handleLayout(option, event.nativeEvent.layout)}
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
