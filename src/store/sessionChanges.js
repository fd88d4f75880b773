// Builds the arguments of `saveChanges` for sessions, outcomes and closures, with their visits.
import { isUnderCare } from '../domain/agenda';
import { isEarlier, toCalendarDate, toClinicalTime } from '../domain/calendarDates';
import { getPregnancyStatus } from '../domain/pregnancyStatus';
import { buildVisitCancellations, findVisitForSession, isVisitOpen } from '../domain/visits';
import { t } from '../i18n';
import { diffContent } from '../services/records/fieldChanges';
import { extractContent } from '../services/records/recordContent';
import { readClock } from './clockStore';
import { useSyncStore } from './syncStore';

/**
 * Returns the clock that validates a clinical time. A time that the server has already passed is
 * not in the future, so `now` is never before it. `serverDate` is set when the phone's date is.
 */
export function readValidationClock() {
  const clock = readClock();
  const { lastServerTime } = useSyncStore.getState();
  if (!lastServerTime || !isEarlier(clock.now, lastServerTime)) return clock;
  const serverDate = toCalendarDate(lastServerTime, clock.timeZone);
  return {
    ...clock,
    now: new Date(lastServerTime),
    ...(clock.today < serverDate && { serverDate }),
  };
}

/**
 * Returns the clinical time of a one-tap event that follows `earlierTime`, which may have come from
 * a phone whose clock is ahead of this one.
 */
export function readTimeFollowing(earlierTime) {
  const currentTime = toClinicalTime(readValidationClock().now);
  return isEarlier(currentTime, earlierTime) ? earlierTime : currentTime;
}

function isRejectedForReason({ syncErrors = [] }) {
  return syncErrors.some(({ code }) => code === 'reason_required');
}

function isRejectedForContent(session) {
  return session.syncErrors?.length > 0 && !isRejectedForReason(session);
}

/** Returns whether `content` amends `session`. Filling an empty field of a labour does not. */
function isAmendment(session, content) {
  const changes = diffContent(
    extractContent('session', session),
    extractContent('session', { ...session, ...content }),
  );
  return changes.some(({ previous }) => session.type !== 'INC' || previous !== null);
}

/** Returns whether a form that edits the stored `session` has a reason field. */
export function asksForReason(session) {
  return Boolean(session) && !isRejectedForContent(session);
}

/** Returns the `[{ field, code }]` of amending the stored `session` without a `reason`. */
export function findReasonErrors({ session, content, reason }) {
  const isRequired =
    isRejectedForReason(session) || (asksForReason(session) && isAmendment(session, content));
  return isRequired && !reason ? [{ field: 'reason', code: 'reason_required' }] : [];
}

function buildVisitCompletions(episode, session, visitId) {
  const visit =
    episode.visits.find((candidate) => candidate.id === visitId && isVisitOpen(candidate)) ??
    findVisitForSession(episode, session, readClock().timeZone);
  return visit ? [{ record: visit, content: { status: 'done', sessionId: session.id } }] : [];
}

/** Creates the session `id` and completes the visit `visitId`, or else that day's planned visit. */
export function buildSessionCreation(episode, { id, content, visitId }) {
  return [
    { recordType: 'session', id, content },
    ...buildVisitCompletions(episode, { ...content, id }, visitId),
  ];
}

/** A voided session counts nowhere, so its visit is due again unless that care has ended. */
function buildVisitReopenings(episode, session) {
  const isPostnatal = getPregnancyStatus(episode) === 'postnatal';
  return episode.visits
    .filter((visit) => visit.sessionId === session.id)
    .map((visit) => {
      const isObsolete = !isUnderCare(episode) || (isPostnatal && visit.kind === 'ANC');
      const status = isObsolete ? 'cancelled' : 'planned';
      return { record: visit, content: { status, sessionId: null } };
    });
}

function hasDelivery({ voided, fields }) {
  return !voided && Boolean(fields.deliveredAt);
}

/** Updates `session`. A new delivery cancels the planned ANC visits. */
export function buildSessionUpdate(episode, { session, content, reason }) {
  const isNewDelivery = hasDelivery({ ...session, ...content }) && !hasDelivery(session);
  // The server requires a reason also for the correction of a rejected update.
  const needsDefaultReason =
    !reason && isRejectedForContent(session) && isAmendment(session, content);
  return [
    {
      record: session,
      content,
      reason: needsDefaultReason ? t('sessions.reason.rejected') : reason,
    },
    ...(isNewDelivery ? buildVisitCancellations(episode.visits, 'delivery') : []),
    ...(content.voided ? buildVisitReopenings(episode, session) : []),
    ...(content.voided === false ? buildVisitCompletions(episode, session) : []),
  ];
}

/** Sets the `outcome` of `pregnancy` and cancels the planned ANC visits. */
export function buildOutcomeUpdate(episode, { pregnancy, outcome }) {
  return [
    { record: pregnancy, content: { outcome } },
    ...buildVisitCancellations(episode.visits, 'delivery'),
  ];
}

/** Closes `pregnancy` with `{ closedOn, closureReason }` and cancels every planned visit. */
export function buildClosure(episode, { pregnancy, closure }) {
  return [
    { record: pregnancy, content: closure },
    ...buildVisitCancellations(episode.visits, 'closure'),
  ];
}
