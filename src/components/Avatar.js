import { StyleSheet, View } from 'react-native';

import { RADII, TONES } from '../constants/theme';
import { listNameWords } from '../domain/names';
import { AppText } from './AppText';

/** Returns "RW" for "dr. Ratna Wijaya, SpOG". */
function getInitials(name) {
  return listNameWords(name)
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 44 }) {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <AppText variant={size > 56 ? 'title' : 'label'} tone="primary" isBold>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: TONES.primary.background,
  },
});
