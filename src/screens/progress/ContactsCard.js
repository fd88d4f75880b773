import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { t } from '../../i18n';
import { formatContactCount } from '../../i18n/progressText';

function ContactIcon({ isDone, isMissed }) {
  if (isDone) return <Icon name="check-circle" tone="green" />;
  if (isMissed) return <Icon name="highlight-off" tone="amber" />;
  return <Icon name="radio-button-unchecked" color={COLORS.inputBorder} />;
}

function TrimesterCell({ trimester, requiredCount, creditedCount, status }) {
  const name = t('clinical.trimester', { trimester });
  const countText = formatContactCount({ creditedCount, requiredCount });
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${countText}, ${t(`progress.statuses.${status}`)}`}
      style={[styles.cell, trimester > 1 && styles.separated]}
    >
      <View style={styles.icons}>
        {Array.from({ length: requiredCount }, (_, index) => (
          <ContactIcon key={index} isDone={index < creditedCount} isMissed={status === 'missed'} />
        ))}
      </View>
      <AppText variant="caption" isCentered>
        {name}
      </AppText>
    </View>
  );
}

function getNoteCode({ trimesters }) {
  if (trimesters.length === 0) return 'undated';
  if (trimesters.every(({ status }) => status === 'done')) return 'complete';
  return trimesters.some(({ status }) => status === 'missed') ? 'missed' : null;
}

/** The ANC contacts against the 1, 2 and 3 that make K6. */
export function ContactsCard({ contacts }) {
  const noteCode = getNoteCode(contacts);
  return (
    <Card
      title={t('progress.contacts.title')}
      trailing={<AppText variant="secondary">{formatContactCount(contacts)}</AppText>}
    >
      {contacts.trimesters.length > 0 && (
        <View style={styles.grid}>
          {contacts.trimesters.map((item) => (
            <TrimesterCell key={item.trimester} {...item} />
          ))}
        </View>
      )}
      {noteCode && <AppText variant="caption">{t(`progress.contacts.notes.${noteCode}`)}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: COLORS.inset,
  },
  cell: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  separated: { borderLeftWidth: 1, borderLeftColor: COLORS.divider },
  icons: { flexDirection: 'row' },
});
