import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, TONES } from '../constants/theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

const THUMB_SIZE = 22;

/** A ListRow that is a switch as a whole, so that the touch target is the full row. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }) {
  const indicator = (
    <View style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabled]}>
      <View style={styles.thumb}>
        {value && <Icon name="check" tone="primary" size={SIZES.chipIcon} />}
      </View>
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      trailing={indicator}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: RADII.pill, backgroundColor: COLORS.inputBorder },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: TONES.primary.color },
  disabled: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
});
