import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CalendarProvider, WeekCalendar } from 'react-native-calendars';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SPACING } from '../../constants/theme';
import { getWeekRange } from '../../domain/agenda';
import { addDays, countDays } from '../../domain/calendarDates';
import { t } from '../../i18n';
import { useClockStore } from '../../store/clockStore';
import { buildMarkedDates, CalendarDay, DAY_HEIGHT } from './CalendarDay';
import { CalendarHeader, FIRST_WEEKDAY } from './CalendarHeader';
import { MonthSheet } from './MonthSheet';

/** WeekCalendar holds 50 weeks on each side of the date at which it mounted. */
const REMOUNT_INTERVAL_DAYS = 40 * 7;

function WeekStrip({ date, days, onDateChange, onDayPress }) {
  const { now, today } = useClockStore();
  const [width, setWidth] = useState(0);
  const intervalIndex = Math.round(countDays(today, date) / REMOUNT_INTERVAL_DAYS);

  function handleDateChanged(changedDate, source) {
    if (source === 'weekScroll') onDateChange(changedDate);
  }

  return (
    <View
      role="radiogroup"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.strip}
    >
      {width > 0 && (
        // WeekCalendar reads its page width only when it mounts.
        <CalendarProvider
          key={`${width}:${intervalIndex}`}
          date={date}
          onDateChanged={handleDateChanged}
        >
          <WeekCalendar
            firstDay={FIRST_WEEKDAY}
            hideDayNames
            allowShadow={false}
            calendarWidth={width}
            calendarHeight={DAY_HEIGHT}
            dayComponent={CalendarDay}
            markedDates={buildMarkedDates(days, date, now)}
            onDayPress={({ dateString }) => onDayPress(dateString)}
            style={styles.week}
          />
        </CalendarProvider>
      )}
    </View>
  );
}

/** The week of `date`. Paging calls `onDateChange(date)`, and choosing a day `onDayPress(date)`. */
export function CalendarCard({ date, days, onDateChange, onDayPress }) {
  const today = useClockStore((clock) => clock.today);
  const [isMonthOpen, setIsMonthOpen] = useState(false);
  const isCurrentWeek = getWeekRange(date).startsOn === getWeekRange(today).startsOn;
  return (
    <Card style={styles.card}>
      <CalendarHeader
        date={date}
        period="week"
        onStep={(weekCount) => onDateChange(addDays(date, 7 * weekCount))}
        onTitlePress={() => setIsMonthOpen(true)}
      />
      <WeekStrip date={date} days={days} onDateChange={onDateChange} onDayPress={onDayPress} />
      {!isCurrentWeek && (
        <Button
          variant="text"
          icon="today"
          label={t('schedule.calendar.goToToday')}
          onPress={() => onDateChange(today)}
        />
      )}
      {isMonthOpen && (
        <MonthSheet date={date} onSelect={onDayPress} onClose={() => setIsMonthOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.xs, paddingBottom: SPACING.sm },
  strip: { height: DAY_HEIGHT },
  week: { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 },
});
