import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SyncChip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/theme';
import { formatTime } from '../../i18n/format';
import { useClockStore } from '../../store/clockStore';
import { VisitStatusChip } from './VisitStatusChip';
import { formatVisitPurpose } from './visitText';

/** The row of an agenda `item`. `chips` move under the text when the row is too narrow for both. */
export function VisitRow({
  item,
  title = item.episode.patient.name,
  caption,
  chips = <VisitStatusChip visit={item.visit} />,
  onPress,
}) {
  const timeZone = useClockStore((clock) => clock.timeZone);
  const { visit } = item;
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress && (() => onPress(item))} style={styles.row}>
      <View>
        {caption && <AppText variant="caption">{caption}</AppText>}
        <AppText variant="heading" style={styles.time}>
          {formatTime(visit.dueAt)}
        </AppText>
      </View>
      <Row gap="xs" isWrapping style={styles.content}>
        <View style={styles.text}>
          <AppText variant="emphasis">{title}</AppText>
          <AppText variant="secondary">{formatVisitPurpose(item, timeZone)}</AppText>
          {Boolean(visit.notes) && (
            <AppText variant="caption" numberOfLines={2}>
              {visit.notes}
            </AppText>
          )}
        </View>
        <Row gap="xs" isWrapping style={styles.chips}>
          {chips}
          <SyncChip record={visit} />
        </Row>
      </Row>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  time: { fontVariant: ['tabular-nums'] },
  content: { flex: 1, columnGap: SPACING.sm },
  // Yoga ignores the flexBasis of a row's only child that can both grow and shrink.
  text: { flexGrow: 1, flexBasis: 144, maxWidth: '100%' },
  chips: { maxWidth: '100%' },
});
