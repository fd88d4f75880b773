import { StyleSheet, Text } from 'react-native';

import { COLORS, TEXT_STYLES, TONES } from '../constants/theme';

/** `variant` is a key of TEXT_STYLES and `tone` a key of TONES. */
export function AppText({ variant = 'body', tone, isCentered, isBold, style, ...textProps }) {
  return (
    <Text
      style={[
        styles.text,
        styles[variant],
        tone && { color: TONES[tone].color },
        isCentered && styles.centered,
        isBold && styles.bold,
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  text: { color: COLORS.text, flexShrink: 1 },
  centered: { textAlign: 'center' },
  bold: { fontWeight: '700' },
  // A fixed line height that exceeds the frame by a rounding error shrinks the font to 4 points.
  fitted: { lineHeight: undefined },
});
