import { countDays, toCalendarDate } from '../../domain/calendarDates';
import { getGaDays } from '../../domain/gestation';
import { getKfCode } from '../../domain/postnatal';
import { getPostnatalDay } from '../../domain/pregnancyStatus';
import { t } from '../../i18n';
import { formatDatePattern, formatGestationalAge, joinParts } from '../../i18n/format';

const RELATIVE_DAY_KEYS = { '-1': 'schedule.yesterday', 0: 'common.today', 1: 'schedule.tomorrow' };

/** "Hari ini, 9 Januari" or "Rabu, 6 Januari". A date more than half a year away has its year. */
export function formatDay(date, today) {
  const dayCount = countDays(today, date);
  const relativeKey = RELATIVE_DAY_KEYS[dayCount];
  const dayName = relativeKey ? t(relativeKey) : formatDatePattern(date, 'EEEE');
  const pattern = Math.abs(dayCount) > 182 ? 'd MMMM yyyy' : 'd MMMM';
  return `${dayName}, ${formatDatePattern(date, pattern)}`;
}

/** "ANC · 32 mgg 4 hr" or "Nifas hari ke-5 · KF2", as of the date of `visit`. */
export function formatVisitPurpose({ visit, episode, assessment }, timeZone) {
  const date = toCalendarDate(visit.dueAt, timeZone);
  const kind = t(`clinical.options.kind.${visit.kind}`);
  const day = getPostnatalDay(assessment.endedOn, date);
  if (day === null || day < 0) {
    const gaDays = visit.kind === 'PNC' ? null : getGaDays(episode.pregnancy, date);
    return joinParts(kind, gaDays > 0 && formatGestationalAge(gaDays));
  }
  if (visit.kind === 'ANC') return kind;
  const purpose = visit.kind === 'PNC' ? getKfCode(day) : kind;
  return joinParts(t('clinical.postnatalDay', { day }), purpose);
}
