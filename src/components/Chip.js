import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING, TONES } from '../constants/theme';
import { t } from '../i18n';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export function Chip({ label, tone = 'neutral', icon }) {
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: TONES[tone].background }]}>
      {icon && <Icon name={icon} tone={tone} size={SIZES.chipIcon} />}
      <AppText variant="chip" tone={tone}>
        {label}
      </AppText>
    </Row>
  );
}

/** The sync badge of a record or an episode. It renders nothing once the server has `record`. */
export function SyncChip({ record }) {
  if (record.needsAttention) {
    return <Chip tone="amber" icon="sync-problem" label={t('common.needsAttention')} />;
  }
  return record.isPending ? <Chip icon="cloud-upload" label={t('common.pending')} /> : null;
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
  },
});
