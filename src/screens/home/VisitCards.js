import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components/ListRow';
import { getDisplayStatus } from '../../domain/agenda';
import { countDays, toCalendarDate } from '../../domain/calendarDates';
import { t } from '../../i18n';
import { formatTime } from '../../i18n/format';
import { useClockStore } from '../../store/clockStore';
import { PriorityChip } from '../patients/PriorityChip';
import { useVisitActions } from '../schedule/useVisitActions';
import { VisitRow } from '../schedule/VisitRow';
import { VisitStatusChip } from '../schedule/VisitStatusChip';
import { CallableRow, SectionCard } from './SectionCard';

const MAX_TODAY_ROW_COUNT = 8;
const MAX_LATE_ROW_COUNT = 3;

/** An open visit starts its session with one tap. */
function TodayRow({ item, actions }) {
  const status = useClockStore((clock) => getDisplayStatus(item.visit, clock.now));
  if (status === 'done') return <VisitRow item={item} onPress={actions.showActions} />;

  const isOverdue = status === 'overdue';
  const chips = (
    <>
      {isOverdue && <VisitStatusChip visit={item.visit} />}
      <PriorityChip assessment={item.assessment} />
    </>
  );
  const row = <VisitRow item={item} chips={chips} onPress={actions.startSession} />;
  return isOverdue ? <CallableRow patient={item.episode.patient}>{row}</CallableRow> : row;
}

function TodayCard({ items, actions }) {
  const { navigate } = useNavigation();
  return (
    <SectionCard
      title={t('home.today.title')}
      totalCount={items.length}
      onShowAll={() => navigate('Schedule', { view: 'day' })}
    >
      {items.slice(0, MAX_TODAY_ROW_COUNT).map((item) => (
        <TodayRow key={item.visit.id} item={item} actions={actions} />
      ))}
      {items.length === 0 && (
        <ListRow
          icon="event-available"
          title={t('home.today.empty')}
          subtitle={t('schedule.addVisit')}
          onPress={() => navigate('VisitForm', {})}
        />
      )}
    </SectionCard>
  );
}

function LateRow({ item, onPress }) {
  const { now, today, timeZone } = useClockStore();
  const { visit, episode } = item;
  const status = getDisplayStatus(visit, now);
  const subtitle = t(`home.late.${status}`, {
    kind: visit.kind === 'other' ? t('schedule.newVisit') : visit.kind,
    time: formatTime(visit.dueAt),
    count: countDays(toCalendarDate(visit.dueAt, timeZone), today),
  });
  return (
    <CallableRow patient={episode.patient}>
      <ListRow
        icon={status === 'missed' ? 'event-busy' : 'schedule'}
        tone="amber"
        title={episode.patient.name}
        subtitle={subtitle}
        trailing={null}
        onPress={() => onPress(item)}
      />
    </CallableRow>
  );
}

function LateCard({ items, actions }) {
  const { navigate } = useNavigation();
  if (items.length === 0) return null;
  return (
    <SectionCard
      title={t('home.late.title')}
      totalCount={items.length}
      onShowAll={() => navigate('Schedule', { isLateExpanded: true })}
    >
      {items.slice(0, MAX_LATE_ROW_COUNT).map((item) => (
        <LateRow key={item.visit.id} item={item} onPress={actions.showActions} />
      ))}
    </SectionCard>
  );
}

export function VisitCards({ summary }) {
  const actions = useVisitActions();
  return (
    <>
      <TodayCard items={summary.todayItems} actions={actions} />
      <LateCard items={summary.overdue.concat(summary.missed)} actions={actions} />
      {actions.sheet}
    </>
  );
}
