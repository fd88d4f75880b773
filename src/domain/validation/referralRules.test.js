import { buildClock, buildInstant, buildReferral } from '../../../testing/recordBuilders';
import { findReferralErrors } from './referralRules';

test.each([
  ['referredAt', '10:00', []],
  ['referredAt', '10:01', ['future_date']],
  ['returnedAt', '10:01', ['future_date']],
  ['returnedAt', '09:30', []],
  ['returnedAt', '09:29', ['before_referral']],
])('%s at %s gives %j', (field, time, codes) => {
  expect(findReferralErrors(buildReferral({ [field]: buildInstant(time) }), buildClock())).toEqual(
    codes.map((code) => ({ field, code })),
  );
});
