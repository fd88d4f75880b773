import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { SIZES, SPACING } from '../../constants/theme';
import { getWeekRange } from '../../domain/agenda';
import { addDays } from '../../domain/calendarDates';
import { t } from '../../i18n';
import { formatDatePattern, joinParts } from '../../i18n/format';

/** Monday, as the `firstDay` of react-native-calendars. */
export const FIRST_WEEKDAY = 1;

function WeekdayNames({ date }) {
  const { startsOn } = getWeekRange(date);
  return (
    <Row aria-hidden style={styles.weekdays}>
      {Array.from({ length: 7 }, (_, index) => (
        <AppText key={index} variant="caption" isCentered numberOfLines={1} style={styles.weekday}>
          {formatDatePattern(addDays(startsOn, index), 'EEE')}
        </AppText>
      ))}
    </Row>
  );
}

/** The month of `date` and the weekday names. `onStep` receives -1 or 1 `period`s. */
export function CalendarHeader({ date, period, onStep, onTitlePress }) {
  const month = formatDatePattern(date, 'MMMM yyyy');
  const title = <AppText variant="heading">{month}</AppText>;
  return (
    <>
      <Row isSpaced>
        <IconButton
          icon="chevron-left"
          label={t(`schedule.calendar.previous.${period}`)}
          onPress={() => onStep(-1)}
        />
        {onTitlePress ? (
          <Touchable
            aria-label={joinParts(month, t('common.form.chooseDate'))}
            onPress={onTitlePress}
            style={styles.titleButton}
          >
            {title}
            <Icon name="arrow-drop-down" />
          </Touchable>
        ) : (
          title
        )}
        <IconButton
          icon="chevron-right"
          label={t(`schedule.calendar.next.${period}`)}
          onPress={() => onStep(1)}
        />
      </Row>
      <WeekdayNames date={date} />
    </>
  );
}

const styles = StyleSheet.create({
  titleButton: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.md,
  },
  weekdays: { gap: 0, paddingBottom: SPACING.xs },
  weekday: { flex: 1 },
});
