import { isEarlier, toCalendarDate } from '../../domain/calendarDates';
import { getGaDays } from '../../domain/gestation';
import { listValidSessions } from '../../domain/measurements';
import { getPostnatalDay, getPregnancyEnd } from '../../domain/pregnancyStatus';
import { t } from '../../i18n';
import { describeFinding } from '../../i18n/clinicalText';
import { formatGestationalAge, joinParts } from '../../i18n/format';
import { readClock } from '../../store/clockStore';

/**
 * "32 mgg 4 hr" at `instant`, or "Nifas hari ke-3" once the pregnancy has ended. An outcome has no
 * time of day, so on its date the optional `sessionType` tells which of the two applies.
 */
export function formatPregnancyTime(episode, instant, sessionType) {
  const { timeZone } = readClock();
  const date = toCalendarDate(instant, timeZone);
  const end = getPregnancyEnd(episode, timeZone);
  const precedesEnd = sessionType === 'ANC' || sessionType === 'INC';
  if (end && !precedesEnd && !isEarlier(instant, end.endedAt)) {
    const day = getPostnatalDay(end.endedOn, date);
    return t(end.isLoss ? 'sessions.dayAfterLoss' : 'clinical.postnatalDay', { day });
  }
  const gaDays = getGaDays(episode.pregnancy, date);
  return formatGestationalAge(gaDays < 0 ? null : gaDays);
}

/** "Siti Rahmawati · 32 mgg 4 hr" */
export function formatSubtitle(episode, instant, sessionType) {
  return joinParts(episode.patient.name, formatPregnancyTime(episode, instant, sessionType));
}

/** Like `describeFinding`. An abnormal value has a title and no advice. */
export function describeLiveFinding(finding) {
  if (finding.kind !== 'value') return describeFinding(finding);
  return { title: t(`sessions.abnormalValues.${finding.code}`) };
}

/** "ANC 4", "KF2" or "INC". A voided ANC session has no number. */
export function formatSessionCode(session, episode) {
  if (session.type !== 'ANC' || session.voided) return session.fields.pncVisit ?? session.type;
  const ancSessions = listValidSessions(episode.sessions, 'ANC');
  return `ANC ${ancSessions.findIndex(({ id }) => id === session.id) + 1}`;
}
