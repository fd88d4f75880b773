import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { CardList } from '../../components/CardList';
import { Column } from '../../components/Layout';
import { ScopeSwitch } from '../../components/ScopeSwitch';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { getWeekRange } from '../../domain/agenda';
import { buildAgendaRows } from '../../domain/agendaRows';
import { useAgendaDays, useLateItems } from '../../hooks/useAgenda';
import { t } from '../../i18n';
import { useClockStore } from '../../store/clockStore';
import { syncNow } from '../../store/syncStore';
import { AgendaRow } from './AgendaRow';
import { CalendarCard } from './CalendarCard';
import { ReminderBanner } from './ReminderBanner';
import { useVisitActions } from './useVisitActions';

function ViewSwitch({ view, onChange }) {
  const options = ['day', 'week'].map((value) => ({ value, label: t(`schedule.views.${value}`) }));
  return <SegmentedControl isCompact options={options} value={view} onChange={onChange} />;
}

/**
 * The route params are its state, so that Home and a reminder can set it: `date` (today without
 * one), `view` ('day' when only `date` is given) and `isLateExpanded`.
 */
export function ScheduleScreen({ navigation, route: { params } }) {
  const today = useClockStore((clock) => clock.today);
  const { date = today, view = params?.date ? 'day' : 'week', isLateExpanded } = params ?? {};
  const days = useAgendaDays(getWeekRange(date));
  const lateItems = useLateItems();
  const { showActions, sheet } = useVisitActions();
  const listRef = useRef(null);
  const rows = useMemo(
    () => buildAgendaRows({ lateItems, days, view, date, isLateExpanded }),
    [lateItems, days, view, date, isLateExpanded],
  );

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [params]);

  function selectDate(nextDate, nextView) {
    // Without a `date` param the screen moves on at midnight.
    navigation.setParams({
      date: nextDate === today ? undefined : nextDate,
      view: nextView,
      isLateExpanded: false,
    });
  }

  const handleExpand = (isExpanded) => navigation.setParams({ isLateExpanded: isExpanded });
  const handleAdd = () =>
    navigation.navigate('VisitForm', { date: view === 'day' || date > today ? date : undefined });

  return (
    <Screen
      title={t('common.tabs.Schedule')}
      headerTrailing={<ViewSwitch view={view} onChange={(value) => selectDate(date, value)} />}
      fab={{ label: t('schedule.newVisit'), onPress: handleAdd }}
      isScrollable={false}
    >
      <CardList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => (
          <AgendaRow row={item} onVisitPress={showActions} onExpand={handleExpand} />
        )}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <ScopeSwitch />
            <CalendarCard
              date={date}
              days={days}
              onDateChange={(value) => selectDate(value, view)}
              onDayPress={(value) => selectDate(value, 'day')}
            />
            <ReminderBanner />
          </Column>
        }
        onRefresh={syncNow}
      />
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
});
