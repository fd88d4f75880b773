import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, TONES } from '../constants/theme';

/** A decorative MaterialIcons glyph. The control that holds it carries the label. */
export function Icon({ name, size = SIZES.icon, tone, color = TONES[tone]?.color ?? COLORS.text }) {
  return <MaterialIcons name={name} size={size} color={color} aria-hidden />;
}

export function IconCircle({ name, tone = 'primary', size = 44 }) {
  const circleStyle = { width: size, height: size, backgroundColor: TONES[tone].background };
  return (
    <View style={[styles.circle, circleStyle]}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
