import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { CallButton } from '../../components/CallButton';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Layout';
import { EmptyState } from '../../components/States';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { t } from '../../i18n';
import { formatShortDate, joinParts } from '../../i18n/format';
import { useClockStore } from '../../store/clockStore';
import { useSyncStore } from '../../store/syncStore';
import { FirstDownloadState } from '../sync/FirstDownloadState';
import { SectionHeading } from './SectionHeading';
import { VisitRow } from './VisitRow';
import { formatDay } from './visitText';

function LateHeading({ row: { counts, isExpandable, isExpanded }, onExpand }) {
  const parts = Object.entries(counts).map(
    ([status, total]) => total > 0 && t(`schedule.lateCounts.${status}`, { total }),
  );
  return (
    <SectionHeading title={joinParts(...parts)} style={!isExpandable && styles.heading}>
      {isExpandable && (
        <Button
          variant="text"
          label={t(isExpanded ? 'schedule.showFewer' : 'schedule.showAll')}
          onPress={() => onExpand(!isExpanded)}
        />
      )}
    </SectionHeading>
  );
}

function LateVisit({ row: { item }, onVisitPress }) {
  const navigation = useNavigation();
  const { name, phone } = item.episode.patient;
  return (
    <Card style={styles.lateCard}>
      <VisitRow item={item} caption={formatShortDate(item.visit.dueAt)} onPress={onVisitPress} />
      <ButtonRow>
        {phone && <CallButton hasLabel name={name} phone={phone} />}
        <Button
          variant="outline"
          label={t('schedule.actions.move')}
          onPress={() => navigation.navigate('VisitForm', { visitId: item.visit.id })}
        />
      </ButtonRow>
    </Card>
  );
}

function DayHeading({ row: { date } }) {
  const today = useClockStore((clock) => clock.today);
  return <SectionHeading title={formatDay(date, today)} style={styles.heading} />;
}

/** A day's card is drawn row by row, so that the list can recycle the rows of a long day. */
function GroupedVisit({ row: { item, isPinned, isFirst, isLast }, onVisitPress }) {
  return (
    <View
      style={[
        styles.cardRow,
        isFirst ? styles.firstRow : styles.laterRow,
        isLast && styles.lastRow,
      ]}
    >
      {!isFirst && <Divider />}
      <VisitRow
        item={item}
        caption={isPinned && formatShortDate(item.visit.dueAt)}
        onPress={onVisitPress}
      />
    </View>
  );
}

function NoVisits({ row: { period } }) {
  const hasDownloaded = useSyncStore((state) => state.hasDownloaded);
  return (
    <View style={period !== 'day' && styles.emptyWeek}>
      {hasDownloaded ? (
        <EmptyState
          icon="event-available"
          title={t(`schedule.empty.${period}`)}
          message={t('schedule.empty.message')}
        />
      ) : (
        <FirstDownloadState />
      )}
    </View>
  );
}

const COMPONENTS_BY_ROW_TYPE = {
  lateHeading: LateHeading,
  lateVisit: LateVisit,
  dayHeading: DayHeading,
  visit: GroupedVisit,
  empty: NoVisits,
};

/** Renders a `row` of `buildAgendaRows`. */
export function AgendaRow({ row, onVisitPress, onExpand }) {
  const RowComponent = COMPONENTS_BY_ROW_TYPE[row.type];
  return <RowComponent row={row} onVisitPress={onVisitPress} onExpand={onExpand} />;
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  lateCard: { gap: 0, paddingTop: SPACING.xs, marginBottom: SPACING.sm },
  cardRow: { paddingHorizontal: SPACING.lg, backgroundColor: COLORS.surface },
  firstRow: {
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  // The overlap hides the seam between rows of fractional height.
  laterRow: { marginTop: -1 },
  lastRow: {
    marginBottom: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  emptyWeek: { paddingTop: SPACING.xs },
});
