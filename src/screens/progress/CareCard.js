import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, DividedList, Row } from '../../components/Layout';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { IRON_TABLET_COUNTS } from '../../domain/careSchedule';
import { t } from '../../i18n';
import { formatCareDetail } from '../../i18n/progressText';
import { StatusChip } from './StatusChip';

const toPercentage = (tabletCount) =>
  `${Math.min(100, (100 * tabletCount) / IRON_TABLET_COUNTS.target)}%`;

function IronBar({ tabletCount }) {
  return (
    <Column gap="xs" style={styles.ironBar}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: toPercentage(tabletCount) }]} />
        <View style={styles.minimumMark} />
      </View>
      <AppText variant="caption" isCentered>
        {t('progress.care.minimumTablets', { minimum: IRON_TABLET_COUNTS.minimum })}
      </AppText>
    </Column>
  );
}

export function CareCard({ careItems }) {
  return (
    <Card title={t('progress.care.title')} style={styles.card}>
      <DividedList>
        {careItems.map((item) => (
          <Column key={item.code} accessible style={styles.row}>
            <Row isSpaced>
              <Column isExpanded>
                <AppText variant="emphasis">{t(`progress.care.items.${item.code}`)}</AppText>
              </Column>
              <StatusChip status={item.status} />
            </Row>
            <AppText variant="secondary">{formatCareDetail(item)}</AppText>
            {item.code === 'iron' && <IronBar tabletCount={item.tabletCount} />}
          </Column>
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  row: { paddingVertical: SPACING.sm },
  ironBar: { marginTop: SPACING.sm },
  track: { height: SPACING.sm, borderRadius: RADII.pill, backgroundColor: COLORS.divider },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: COLORS.ring },
  minimumMark: {
    position: 'absolute',
    left: toPercentage(IRON_TABLET_COUNTS.minimum),
    top: -3,
    bottom: -3,
    width: 2,
    backgroundColor: COLORS.text,
  },
});
