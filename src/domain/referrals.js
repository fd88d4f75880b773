import { addDays, isEarlier, toCalendarDate, toInstant, toTimestamp } from './calendarDates';

const MAX_DESTINATION_COUNT = 4;

/** Returns 'open', 'refused', 'returned' or, after an outcome or a newer referral, 'ended'. */
export function getReferralStatus(referral, { openReferral }) {
  if (referral.isRefused) return 'refused';
  if (referral.returnedAt) return 'returned';
  return referral.id === openReferral?.id ? 'open' : 'ended';
}

/** Returns the distinct destinations of `episodes`: those of `patientId` first, then the latest. */
export function listRecentDestinations(episodes, patientId) {
  const referrals = episodes
    .flatMap((episode) => episode.referrals)
    .sort(
      (first, second) =>
        Number(second.patientId === patientId) - Number(first.patientId === patientId) ||
        toTimestamp(second.referredAt) - toTimestamp(first.referredAt),
    );
  const destinationsByKey = new Map();
  referrals.forEach(({ destination }) => {
    const key = destination.toLowerCase();
    if (!destinationsByKey.has(key)) destinationsByKey.set(key, destination);
  });
  return [...destinationsByKey.values()].slice(0, MAX_DESTINATION_COUNT);
}

function truncateSession(session, now) {
  if (session.type !== 'INC') return session;
  const { deliveredAt } = session.fields;
  const observations = session.fields.observations?.filter(
    ({ observedAt }) => !isEarlier(now, observedAt),
  );
  const isDeliveredLater = deliveredAt && isEarlier(now, deliveredAt);
  return {
    ...session,
    fields: isDeliveredLater ? { observations } : { ...session.fields, observations },
  };
}

/**
 * Returns `{ episode, clock }` as of the end of the referral's date, so that the letter of a past
 * referral holds no later finding.
 */
export function getReferralSnapshot(episode, referral, clock) {
  const { timeZone } = clock;
  const today = toCalendarDate(referral.referredAt, timeZone);
  if (today >= clock.today) return { episode, clock };
  const now = new Date(toTimestamp(toInstant(addDays(today, 1), '00:00', timeZone)) - 1);
  const listUntilNow = (records, key) => records.filter((record) => !isEarlier(now, record[key]));
  const { outcome } = episode.pregnancy;
  return {
    clock: { now, today, timeZone },
    episode: {
      ...episode,
      pregnancy: {
        ...episode.pregnancy,
        closedOn: null,
        outcome: outcome?.date <= today ? outcome : null,
      },
      sessions: listUntilNow(episode.sessions, 'date').map((session) =>
        truncateSession(session, now),
      ),
      manualRisks: listUntilNow(episode.manualRisks, 'detectedAt'),
      ctgConclusions: listUntilNow(episode.ctgConclusions, 'answeredAt'),
    },
  };
}
