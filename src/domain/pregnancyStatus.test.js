import {
  buildClock,
  buildEpisode,
  buildInstant,
  buildLabour,
  buildReferral,
} from '../../testing/recordBuilders';
import { assessPregnancy } from './assessPregnancy';
import { getPregnancyEnd, getPregnancyPrompt, getPregnancyStatus } from './pregnancyStatus';

const deliveredAt = buildInstant('05:00');
const outcome = { type: 'live_birth', date: '2027-01-09' };

test.each([
  ['an open labour', { sessions: [buildLabour()] }, 'intrapartum'],
  ['a voided labour', { sessions: [{ ...buildLabour(), voided: true }] }, 'pregnant'],
  ['a false labour', { sessions: [buildLabour({}, { disposition: 'not_in_labour' })] }, 'pregnant'],
  ['an outcome', { pregnancy: { outcome } }, 'postnatal'],
  ['a closing date', { pregnancy: { outcome, closedOn: '2027-01-09' } }, 'closed'],
])('the status follows %s', (_, overrides, expected) => {
  expect(getPregnancyStatus(buildEpisode(overrides))).toBe(expected);
});

test('twins with one stillborn are one live birth with two newborns', () => {
  const newborns = [
    { status: 'live', weightG: 2400 },
    { status: 'stillborn', weightG: 2100 },
  ];
  const episode = buildEpisode({ sessions: [buildLabour({}, { deliveredAt, newborns })] });

  expect(getPregnancyEnd(episode, 'Asia/Jakarta')).toMatchObject({
    type: 'live_birth',
    endedOn: '2027-01-09',
    newborns,
  });
});

test('a delivery without a live newborn is a loss', () => {
  const sessions = [buildLabour({}, { deliveredAt, newborns: [{ status: 'stillborn' }] })];

  expect(getPregnancyEnd(buildEpisode({ sessions }), 'Asia/Jakarta').isLoss).toBe(true);
});

test.each([
  [280, undefined],
  [281, 'past_edd'],
  [286, 'past_edd'],
  [287, 'doctor_review'],
  [307, 'doctor_review'],
  [308, 'record_outcome'],
])('day %i prompts %s', (gaDays, expected) => {
  expect(getPregnancyPrompt({ status: 'pregnant', gaDays })?.code).toBe(expected);
});

test.each([
  [42, undefined],
  [43, 'offer_closure'],
])('postnatal day %i prompts %s', (postnatalDay, expected) => {
  expect(getPregnancyPrompt({ status: 'postnatal', gaDays: 290, postnatalDay })?.code).toBe(
    expected,
  );
});

describe('a referral at 09:30', () => {
  function findOpenReferral({ referral, ...overrides }) {
    const episode = buildEpisode({ referrals: [buildReferral(referral)], ...overrides });
    return assessPregnancy({ ...episode, ...buildClock() }).openReferral;
  }

  test.each([
    ['without news', {}],
    ['after an earlier delivery', { sessions: [buildLabour({}, { deliveredAt })] }],
    [
      'when entered after an outcome of the same date',
      { pregnancy: { outcome }, referral: { createdAt: buildInstant('09:30') } },
    ],
  ])('is open %s', (_, overrides) => {
    expect(findOpenReferral(overrides)).toMatchObject({ recordType: 'referral' });
  });

  test.each([
    ['her return', { referral: { returnedAt: buildInstant('09:50') } }],
    ['a refusal', { referral: { isRefused: true } }],
    ['the outcome', { pregnancy: { outcome, updatedAt: buildInstant('09:50') } }],
    ['closure', { pregnancy: { closedOn: '2027-01-09' } }],
  ])('is not open after %s', (_, overrides) => {
    expect(findOpenReferral(overrides)).toBeNull();
  });
});
