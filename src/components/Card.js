import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SHADOWS, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

/** A white card. `trailing` is an element beside the title; `isCompact` is the list-row size. */
export function Card({ title, trailing, isCompact, style, children, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, isCompact && styles.compact, style]} {...containerProps}>
      {title && (
        <Row isWrapping isSpaced>
          <AppText variant="heading" role="heading" aria-level={2}>
            {title}
          </AppText>
          {trailing}
        </Row>
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    ...SHADOWS.card,
  },
  compact: { gap: 0, paddingVertical: SPACING.xs, borderRadius: RADII.row },
});
