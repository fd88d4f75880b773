import { listPriorities } from './patientFilters';
import { assessEpisode } from './assessPregnancy';
import { isUnderCare } from './agenda';
import { addDays, findLatest, HOUR_MS, isEarlier, toInstant } from './calendarDates';
import { listValidSessions } from './measurements';
import { getPregnancyStatus } from './pregnancyStatus';
import { DEFAULT_VISIT_TIME, planPostnatalVisits, suggestNextAncVisit } from './visitPlans';
import { isVisitOpen } from './visits';

function needsNextAncVisit({ sessions, visits }) {
  const lastSession = findLatest(listValidSessions(sessions, 'ANC'), 'date');
  const followsLastSession = (visit) =>
    isVisitOpen(visit) && visit.kind === 'ANC' && isEarlier(lastSession.date, visit.dueAt);
  return lastSession !== null && !visits.some(followsLastSession);
}

/** A routine visit must not look like an answer to "refer now". */
function isReferralPending(episode, clock) {
  const priorities = listPriorities(assessEpisode(episode, clock));
  return priorities.includes('alert') || priorities.includes('referred');
}

/**
 * Returns the visits that one tap plans, as `[{ kind, dueOn, dueAt, code }]`: the uncovered KF
 * windows after a delivery, else the next ANC visit when none follows the latest ANC session.
 */
export function listSuggestedVisits(episode, clock) {
  if (!isUnderCare(episode)) return [];
  if (getPregnancyStatus(episode) === 'postnatal') return planPostnatalVisits(episode, clock);
  if (!needsNextAncVisit(episode) || isReferralPending(episode, clock)) return [];
  const nextVisit = suggestNextAncVisit(episode, clock);
  return nextVisit ? [nextVisit] : [];
}

/** Returns the default time on `date`, or the next full hour when that time has passed. */
function getDefaultDueAt(date, { now, timeZone }) {
  const dueAt = toInstant(date, DEFAULT_VISIT_TIME, timeZone);
  return isEarlier(now, dueAt) ? dueAt : new Date(Math.ceil(now / HOUR_MS) * HOUR_MS).toISOString();
}

/** Returns `{ kind, dueAt }` of a new visit: on the optional `date`, as suggested, or tomorrow. */
export function getNewVisitDefaults(episode, date, clock) {
  const [suggestion] = date ? [] : listSuggestedVisits(episode, clock);
  return {
    kind: getPregnancyStatus(episode) === 'postnatal' ? 'PNC' : 'ANC',
    dueAt: suggestion?.dueAt ?? getDefaultDueAt(date ?? addDays(clock.today, 1), clock),
  };
}
