import { findLatest, isEarlier, MINUTE_MS, toTimestamp } from './calendarDates';

export const OVERDUE_AFTER_MINUTES = 15;

export const isAwaitingAnswer = ({ status }) => status === 'open' || status === 'claimed';

export const canSendMessage = ({ status }) => status !== 'closed' && status !== 'withdrawn';

/** A closed thread is unread only for the midwife who asked, so colleagues inherit no backlog. */
export function isUnread({ status, unreadCount, midwife }, userId) {
  if (unreadCount === 0 || status === 'withdrawn') return false;
  return status !== 'closed' || midwife.id === userId;
}

/** Returns whether all that is unread is messages. An unread answer takes precedence over them. */
export function hasOnlyUnreadMessages({ unreadCount, messages, answeredAt }) {
  const laterMessages = messages.filter(
    ({ sentAt }) => !answeredAt || isEarlier(answeredAt, sentAt),
  );
  return unreadCount > 0 && unreadCount <= laterMessages.length;
}

/** Returns the completed minutes from the request to the timestamp `nowMs`. */
export function getWaitingMinutes({ createdAt }, nowMs) {
  return Math.max(0, Math.floor((nowMs - toTimestamp(createdAt)) / MINUTE_MS));
}

export function isAnswerOverdue(consultation, waitingMinutes) {
  return isAwaitingAnswer(consultation) && waitingMinutes >= OVERDUE_AFTER_MINUTES;
}

/** Returns the conclusion of the episode's latest trace that has one, unless it was withdrawn. */
export function findLatestConclusion({ ctgConclusions }) {
  const conclusions = ctgConclusions.filter(({ isWithdrawn }) => !isWithdrawn);
  return findLatest(conclusions, 'recordedAt');
}

/** Applies an answer or a withdrawal that sync has delivered to an older copy of `consultation`. */
export function applySyncedConclusion(consultation, ctgConclusions) {
  const record = ctgConclusions.find(({ consultationId }) => consultationId === consultation.id);
  if (record?.isWithdrawn) {
    const closedAt = record.updatedAt;
    return { ...consultation, status: 'withdrawn', closedAt, conclusion: null, advice: null };
  }
  if (record && isAwaitingAnswer(consultation)) {
    const { conclusion, advice, answeredAt } = record;
    const obstetrician = { name: record.obstetricianName };
    return { ...consultation, status: 'answered', conclusion, advice, answeredAt, obstetrician };
  }
  return consultation;
}

/** Returns the assessment's open referral, unless it predates the trace of `recordedAt`. */
export function findReferralAfterTrace({ openReferral }, recordedAt) {
  return openReferral && isEarlier(recordedAt, openReferral.referredAt) ? openReferral : null;
}
