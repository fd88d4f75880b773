import { countDays, findLatest, isEarlier, toCalendarDate, toInstant } from './calendarDates';
import { DOCTOR_REVIEW_GA_DAYS, EDD_GA_DAYS } from './gestation';
import { getTotalBloodLossMl, listValidSessions } from './measurements';
import { LAST_POSTNATAL_DAY } from './postnatal';

export const OUTCOME_PROMPT_GA_DAYS = 308;

function createPregnancyEnd(details, { type, endedOn, endedAt, sessionId }) {
  return {
    type,
    isLoss: type !== 'live_birth',
    endedOn,
    endedAt,
    sessionId,
    deliveredAt: details.deliveredAt ?? null,
    deliveryMode: details.deliveryMode ?? null,
    deliveryLocation: details.deliveryLocation ?? null,
    bloodLossMl: details.bloodLossMl ?? null,
    newborns: details.newborns ?? [],
  };
}

/**
 * Returns the delivery summary from an INC session, else from the outcome, else null:
 * `{ type, isLoss, endedOn, endedAt, sessionId, deliveredAt, deliveryMode, deliveryLocation,
 * bloodLossMl, newborns }`. An outcome has no `deliveredAt`; its `endedAt` is local midnight.
 */
export function getPregnancyEnd({ pregnancy: { outcome }, sessions }, timeZone) {
  const session = listValidSessions(sessions, 'INC').find(({ fields }) => fields.deliveredAt);
  if (session) {
    const { deliveredAt, newborns } = session.fields;
    const isStillbirth = newborns?.length && newborns.every(({ status }) => status === 'stillborn');
    const details = { ...session.fields, bloodLossMl: getTotalBloodLossMl(session) };
    return createPregnancyEnd(details, {
      type: isStillbirth ? 'stillbirth' : 'live_birth',
      endedOn: toCalendarDate(deliveredAt, timeZone),
      endedAt: deliveredAt,
      sessionId: session.id,
    });
  }
  if (!outcome) return null;
  return createPregnancyEnd(outcome, {
    type: outcome.type,
    endedOn: outcome.date,
    endedAt: toInstant(outcome.date, '00:00', timeZone),
    sessionId: null,
  });
}

/** Returns the calendar days from `endedOn` to `date` (the delivery is day 0), or null. */
export function getPostnatalDay(endedOn, date) {
  return endedOn ? countDays(endedOn, date) : null;
}

/** Returns the INC session that has neither a delivery nor a disposition, or null. */
export function findOpenLabour(sessions) {
  const labours = listValidSessions(sessions, 'INC');
  return labours.find(({ fields }) => !fields.deliveredAt && !fields.disposition) ?? null;
}

/** Returns 'closed', 'postnatal', 'intrapartum' or 'pregnant'. */
export function getPregnancyStatus({ pregnancy, sessions }) {
  if (pregnancy.closedOn) return 'closed';
  const labours = listValidSessions(sessions, 'INC');
  if (pregnancy.outcome || labours.some(({ fields }) => fields.deliveredAt)) return 'postnatal';
  return findOpenLabour(labours) ? 'intrapartum' : 'pregnant';
}

/**
 * Returns the prompt that time raises for an assessment as `{ code, dayCount }`, or null.
 * `dayCount` is the days past the EDD, or the postnatal day for 'offer_closure'.
 */
export function getPregnancyPrompt({ status, gaDays, postnatalDay }) {
  if (status === 'postnatal' && postnatalDay > LAST_POSTNATAL_DAY) {
    return { code: 'offer_closure', dayCount: postnatalDay };
  }
  if (status !== 'pregnant' || gaDays === null || gaDays <= EDD_GA_DAYS) return null;
  const dayCount = gaDays - EDD_GA_DAYS;
  if (gaDays >= OUTCOME_PROMPT_GA_DAYS) return { code: 'record_outcome', dayCount };
  return { code: gaDays >= DOCTOR_REVIEW_GA_DAYS ? 'doctor_review' : 'past_edd', dayCount };
}

function isFollowedByEnd(referral, { pregnancy, end, timeZone }) {
  if (!end) return false;
  if (end.deliveredAt) return isEarlier(referral.referredAt, end.deliveredAt);
  const referredOn = toCalendarDate(referral.referredAt, timeZone);
  if (referredOn !== end.endedOn) return referredOn < end.endedOn;
  // An outcome has no time of day, so on the same date the order of entry decides.
  return !isEarlier(pregnancy.updatedAt, referral.createdAt);
}

/** Returns the latest referral that still awaits her return or the outcome, or null. */
export function findOpenReferral(referrals, ruleContext) {
  if (ruleContext.status === 'closed') return null;
  const openReferrals = referrals.filter(
    (referral) =>
      !referral.isRefused && !referral.returnedAt && !isFollowedByEnd(referral, ruleContext),
  );
  return findLatest(openReferrals, 'referredAt');
}
