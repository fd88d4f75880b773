import { addMonths, endOfMonth, format, parseISO } from 'date-fns';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { BottomSheet } from '../../components/BottomSheet';
import { useAgendaDays } from '../../hooks/useAgenda';
import { t } from '../../i18n';
import { useClockStore } from '../../store/clockStore';
import { buildMarkedDates, CalendarDay, DAY_HEIGHT } from './CalendarDay';
import { CalendarHeader, FIRST_WEEKDAY } from './CalendarHeader';

const CALENDAR_THEME = { weekVerticalMargin: 0 };

const EmptyHeader = () => null;

/** A month calendar for jumping to a distant date. */
export function MonthSheet({ date, onSelect, onClose }) {
  const [month, setMonth] = useState(() => parseISO(date));
  const now = useClockStore((clock) => clock.now);
  const startsOn = format(month, 'yyyy-MM-01');
  const days = useAgendaDays({ startsOn, endsOn: format(endOfMonth(month), 'yyyy-MM-dd') });

  function handleDayPress({ dateString }) {
    onClose();
    onSelect(dateString);
  }

  return (
    <BottomSheet title={t('common.form.chooseDate')} onClose={onClose}>
      <CalendarHeader
        date={startsOn}
        period="month"
        onStep={(monthCount) => setMonth(addMonths(month, monthCount))}
      />
      <Calendar
        key={startsOn}
        current={startsOn}
        firstDay={FIRST_WEEKDAY}
        hideExtraDays
        customHeader={EmptyHeader}
        dayComponent={CalendarDay}
        markedDates={buildMarkedDates(days, date, now)}
        onDayPress={handleDayPress}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The height of six weeks keeps the arrows in position from month to month.
  calendar: { height: 6 * DAY_HEIGHT, paddingLeft: 0, paddingRight: 0 },
});
