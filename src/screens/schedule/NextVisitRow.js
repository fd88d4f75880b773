import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { toCalendarDate } from '../../domain/calendarDates';
import { t } from '../../i18n';
import { formatTime, joinParts } from '../../i18n/format';
import { useClockStore } from '../../store/clockStore';
import { useVisitActions } from './useVisitActions';
import { formatDay } from './visitText';

/** The row of Patient Detail that shows when she comes next, and opens the actions of `visit`. */
export function NextVisitRow({ visit }) {
  const { today, timeZone } = useClockStore();
  const { showActions, sheet } = useVisitActions();
  const day = formatDay(toCalendarDate(visit.dueAt, timeZone), today);
  return (
    <>
      <ListRow
        leading={<Icon name="event" tone="primary" />}
        title={t('schedule.nextVisit')}
        onPress={() => showActions({ visit })}
      >
        <AppText variant="caption">{joinParts(day, formatTime(visit.dueAt))}</AppText>
      </ListRow>
      {sheet}
    </>
  );
}
