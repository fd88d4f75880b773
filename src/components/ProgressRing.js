import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';

import { COLORS, TONES } from '../constants/theme';

/** A ring filled to `progress` (0 to 1), with `children` in its centre. */
export function ProgressRing({ progress, size, children }) {
  return (
    <View style={{ width: size, height: size }}>
      <View aria-hidden>
        <Circle
          // An animated ring does not draw its first value.
          animated={false}
          progress={Math.min(progress, 1)}
          size={size}
          thickness={size / 11}
          borderWidth={0}
          strokeCap={progress > 0 ? 'round' : 'butt'}
          color={COLORS.ring}
          unfilledColor={TONES.primary.background}
        />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
