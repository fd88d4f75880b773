import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, DividedList } from '../../components/Layout';
import { SPACING } from '../../constants/theme';

/** A card of rows below an optional `title`. */
export function SettingsGroup({ title, children }) {
  return (
    <Column gap="xs">
      {title && (
        <AppText variant="label" role="heading" aria-level={2} style={styles.title}>
          {title}
        </AppText>
      )}
      <Card isCompact>
        <DividedList>{children}</DividedList>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs },
});
