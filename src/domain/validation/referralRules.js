import { collectErrors, isPresentAndEarlier } from './ruleErrors';

/** Returns the `[{ field, code }]` of a referral's content. */
export function findReferralErrors({ referredAt, returnedAt }, { now }) {
  return collectErrors([
    ['referredAt', 'future_date', isPresentAndEarlier(now, referredAt)],
    ['returnedAt', 'future_date', isPresentAndEarlier(now, returnedAt)],
    ['returnedAt', 'before_referral', isPresentAndEarlier(returnedAt, referredAt)],
  ]);
}
