import { assessEpisode } from './assessPregnancy';
import { addDays, findLatest, isEarlier, toCalendarDate, toInstant } from './calendarDates';
import { DOCTOR_REVIEW_GA_DAYS, getDateAtGaDays, getGaDays } from './gestation';
import { listValidSessions } from './measurements';
import { getKfWindows } from './postnatal';
import { getPregnancyEnd } from './pregnancyStatus';
import { getRiskFactor } from './riskCatalogue';
import { isVisitOpen } from './visits';

export const DEFAULT_VISIT_TIME = '09:00';

const WEEKLY_VISIT_GROUPS = [
  'hypertensive_disorders',
  'fetal_conditions',
  'obstetric_complications',
];
/** Postnatal days that leave room to move the visit within its window. */
const KF_VISIT_DAYS = { KF1: 1, KF2: 5, KF3: 14, KF4: 35 };

function getAncIntervalDays(gaDays, risks) {
  const needsWeeklyVisits = risks.some(({ code }) =>
    WEEKLY_VISIT_GROUPS.includes(getRiskFactor(code).group),
  );
  if (needsWeeklyVisits || gaDays >= 36 * 7) return 7;
  return gaDays >= 28 * 7 ? 14 : 28;
}

/**
 * Returns `{ kind, dueOn, dueAt }` of the visit after the latest ANC session, tomorrow at the
 * earliest. Null unless she is pregnant and under 41w0d, from which a referral is offered.
 */
export function suggestNextAncVisit(episode, { now, timeZone }) {
  const { pregnancy, sessions } = episode;
  const { status, gaDays, risks } = assessEpisode(episode, { now, timeZone });
  if (status !== 'pregnant' || gaDays >= DOCTOR_REVIEW_GA_DAYS) return null;
  const lastSession = findLatest(listValidSessions(sessions, 'ANC'), 'date');
  const lastDate = toCalendarDate(lastSession?.date ?? now, timeZone);
  const earliestDate = addDays(toCalendarDate(now, timeZone), 1);
  const latestDate = getDateAtGaDays(pregnancy, DOCTOR_REVIEW_GA_DAYS);
  let dueOn = addDays(lastDate, getAncIntervalDays(getGaDays(pregnancy, lastDate), risks));
  if (dueOn < earliestDate) dueOn = earliestDate;
  if (latestDate && dueOn > latestDate) dueOn = latestDate;
  return { kind: 'ANC', dueOn, dueAt: toInstant(dueOn, DEFAULT_VISIT_TIME, timeZone) };
}

/** Returns the PNC `session` and the open PNC `visit` of a KF window, each null if there is none. */
export function findKfRecords({ code, startsOn, endsOn }, { sessions, visits }, timeZone) {
  const isInWindow = (instant) => {
    const date = toCalendarDate(instant, timeZone);
    return startsOn <= date && date <= endsOn;
  };
  const session = listValidSessions(sessions, 'PNC').find(({ date, fields }) =>
    fields.pncVisit ? fields.pncVisit === code : isInWindow(date),
  );
  const visit = visits
    .filter(isVisitOpen)
    .find(({ kind, dueAt }) => kind === 'PNC' && isInWindow(dueAt));
  return { session: session ?? null, visit: visit ?? null };
}

function isWindowCovered(kfWindow, episode, timeZone) {
  const { session, visit } = findKfRecords(kfWindow, episode, timeZone);
  return session !== null || visit !== null;
}

/** Returns the first default time ahead from `preferredDate` to `endsOn`, else `now`. */
function chooseDueTime(preferredDate, endsOn, { now, timeZone }) {
  for (let date = preferredDate; date <= endsOn; date = addDays(date, 1)) {
    const dueAt = toInstant(date, DEFAULT_VISIT_TIME, timeZone);
    if (isEarlier(now, dueAt)) return dueAt;
  }
  return now.toISOString();
}

/**
 * Returns `[{ code, kind, dueOn, dueAt }]` for each KF window that has not passed and has neither
 * a PNC session nor an open PNC visit.
 */
export function planPostnatalVisits(episode, { now, timeZone }) {
  const end = getPregnancyEnd(episode, timeZone);
  if (!end || episode.pregnancy.closedOn) return [];
  const today = toCalendarDate(now, timeZone);
  return getKfWindows(end.endedOn)
    .filter((kfWindow) => kfWindow.endsOn >= today && !isWindowCovered(kfWindow, episode, timeZone))
    .map(({ code, endsOn }) => {
      const preferredDate = addDays(end.endedOn, KF_VISIT_DAYS[code]);
      const dueAt = chooseDueTime(preferredDate, endsOn, { now, timeZone });
      return { code, kind: 'PNC', dueOn: toCalendarDate(dueAt, timeZone), dueAt };
    });
}
