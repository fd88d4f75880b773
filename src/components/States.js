import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../constants/theme';
import { t } from '../i18n';
import { formatError } from '../i18n/format';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconCircle } from './Icon';
import { Column, Row } from './Layout';

/** A card with `icon` or an `illustration` element, a sentence and `action` (Button props). */
export function EmptyState({ icon, illustration, tone, title, message, action }) {
  return (
    <Card style={styles.emptyCard}>
      <View style={styles.illustration}>
        {illustration ?? <IconCircle name={icon} tone={tone} size={72} />}
      </View>
      <AppText variant="title" role="heading" aria-level={2} isCentered>
        {title}
      </AppText>
      {message && (
        <AppText variant="secondary" isCentered>
          {message}
        </AppText>
      )}
      {action && <Button {...action} />}
    </Card>
  );
}

export function ErrorState({
  error,
  title = t('common.errorState.title'),
  message = formatError(error),
  onRetry,
}) {
  return (
    <EmptyState
      icon={error.code === 'network' ? 'cloud-off' : 'error-outline'}
      tone="amber"
      title={title}
      message={message}
      action={{ icon: 'refresh', label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}

/** Skeleton rows. */
export function LoadingState({ rowCount = 3 }) {
  return (
    <Column gap="sm" accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={[styles.shape, styles.circle]} />
            <Column gap="sm" isExpanded>
              <View style={[styles.shape, styles.shortLine]} />
              <View style={styles.shape} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  emptyCard: { padding: SPACING.xl },
  illustration: { alignItems: 'center' },
  shape: { height: SPACING.md, borderRadius: RADII.pill, backgroundColor: COLORS.divider },
  circle: { width: 52, height: 52 },
  shortLine: { width: '55%' },
});
