import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING, TONE_ICONS, TONES } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';

/** A tinted notice: a bold `title`, then `message`. `actions` are Button props. */
export function Banner({
  tone = 'primary',
  icon = TONE_ICONS[tone],
  title,
  message,
  actions = [],
}) {
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: TONES[tone].background }]}
    >
      <Row gap="md">
        <Icon name={icon} tone={tone} />
        <AppText variant="secondary" tone={tone}>
          {title && (
            <AppText variant="secondary" tone={tone} isBold>
              {title}{' '}
            </AppText>
          )}
          {message}
        </AppText>
      </Row>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="text" tone={tone} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The white border is invisible in a card and separates the tint from the screen's gradient.
  banner: {
    padding: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: COLORS.surface,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: -SPACING.sm,
    marginRight: -SPACING.sm,
  },
});
