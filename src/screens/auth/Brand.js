import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { SPACING } from '../../constants/theme';

/** The logo above `title` and `message`, at the bottom of its share of the screen's free height. */
export function Brand({ title, message }) {
  return (
    <Column gap="md" style={styles.brand}>
      <Logo />
      <Column gap="xs">
        <AppText variant="display" role="heading" isCentered>
          {title}
        </AppText>
        <AppText tone="neutral" isCentered>
          {message}
        </AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACING.lg,
  },
});
