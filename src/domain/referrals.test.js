import {
  buildClock,
  buildEpisode,
  buildInstant,
  buildLabour,
  buildReferral,
  PATIENT_ID,
} from '../../testing/recordBuilders';
import { assessEpisode } from './assessPregnancy';
import { getReferralSnapshot, getReferralStatus, listRecentDestinations } from './referrals';

test.each([
  [{}, {}, 'open'],
  [{ isRefused: true }, {}, 'refused'],
  [{ returnedAt: buildInstant('09:50') }, {}, 'returned'],
  [{}, { closedOn: '2027-01-09' }, 'ended'],
])('a referral with %j in a pregnancy with %j is %s', (content, pregnancy, expected) => {
  const referral = buildReferral(content);
  const assessment = assessEpisode(
    buildEpisode({ pregnancy, referrals: [referral] }),
    buildClock(),
  );

  expect(getReferralStatus(referral, assessment)).toBe(expected);
});

test('her own destination comes first, then the latest of the others, each once', () => {
  const referrals = [
    buildReferral({ destination: 'RS Hermina', referredAt: buildInstant('05:00') }),
    ...['RS Sentra', 'rsud cibinong', 'RSUD Cibinong'].map((destination, index) =>
      buildReferral({ destination, patientId: 'other', referredAt: buildInstant(`06:0${index}`) }),
    ),
  ];

  expect(listRecentDestinations([{ referrals }], PATIENT_ID)).toEqual([
    'RS Hermina',
    'RSUD Cibinong',
    'RS Sentra',
  ]);
});

test('in the snapshot of a referral, a birth on a later date has not happened', () => {
  const labour = buildLabour({}, { deliveredAt: buildInstant('02:00', '2027-01-10') });
  const laterClock = buildClock(buildInstant('10:00', '2027-01-20'));

  const { episode, clock } = getReferralSnapshot(
    buildEpisode({ sessions: [labour] }),
    buildReferral(),
    laterClock,
  );

  expect(assessEpisode(episode, clock)).toMatchObject({ status: 'intrapartum', gaDays: 222 });
});
