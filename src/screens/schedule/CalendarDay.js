import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { COLORS, RADII, TONES } from '../../constants/theme';
import { getVisitStatus } from '../../domain/visits';
import { t } from '../../i18n';
import { joinParts } from '../../i18n/format';
import { useClockStore } from '../../store/clockStore';
import { formatDay } from './visitText';

export const DAY_HEIGHT = 50;
const CIRCLE_SIZE = 40;

/** Returns the `markedDates` of react-native-calendars, whose values CalendarDay receives. */
export function buildMarkedDates(days, selectedDate, now) {
  const markings = days.map(({ date, items, visitCount }) => {
    const hasMissed = items.some(({ visit }) => getVisitStatus(visit, now) === 'missed');
    return [date, { visitCount, hasMissed }];
  });
  const markedDates = Object.fromEntries(markings);
  return { ...markedDates, [selectedDate]: { ...markedDates[selectedDate], isSelected: true } };
}

/** The `dayComponent` of both calendars. A dot marks visits, and an amber bar a missed one. */
export function CalendarDay({ date, marking, onPress }) {
  const { visitCount = 0, hasMissed, isSelected = false } = marking ?? {};
  const today = useClockStore((clock) => clock.today);
  const isToday = date.dateString === today;
  const label = joinParts(
    formatDay(date.dateString, today),
    visitCount > 0 && t('schedule.visitCount', { count: visitCount }),
    hasMissed && t('clinical.options.status.missed'),
  );
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress(date)}
      style={styles.day}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant="heading"
          tone={isToday ? 'primary' : undefined}
          maxFontSizeMultiplier={1.5}
          style={isSelected && styles.selectedText}
        >
          {date.day}
        </AppText>
      </View>
      {visitCount > 0 && <View style={[styles.mark, hasMissed && styles.missedMark]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: 'stretch', alignItems: 'center', gap: 3, height: DAY_HEIGHT },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  today: { backgroundColor: TONES.primary.background },
  selected: { backgroundColor: TONES.primary.color },
  selectedText: { color: COLORS.onSolid },
  mark: { width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: TONES.primary.color },
  missedMark: { width: 14, backgroundColor: TONES.amber.color },
});
