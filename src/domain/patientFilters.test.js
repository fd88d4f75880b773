import { buildEntry, buildLabour, buildReferral, buildSession } from '../../testing/recordBuilders';
import { PATIENT_FILTERS } from './patientFilters';

const severeAnaemia = buildSession({ fields: { hbGdl: 6 } });

function listMatchingFilters(overrides) {
  const entry = buildEntry(overrides);
  return Object.keys(PATIENT_FILTERS).filter((name) => PATIENT_FILTERS[name](entry));
}

test.each([
  [null, ['all']],
  [258, ['all', 'preterm']],
  [265, ['all', 'term']],
  [266, ['all', 'dueSoon', 'term']],
  [280, ['all', 'dueSoon', 'term']],
  [281, ['all', 'pastEdd', 'term']],
  [294, ['all', 'highRisk', 'pastEdd', 'serotinus']],
])('gaDays %s matches %j', (gaDays, expectedFilters) => {
  expect(listMatchingFilters({ gaDays })).toEqual(expectedFilters);
});

test('a woman in labour is not past her EDD', () => {
  expect(listMatchingFilters({ gaDays: 283, sessions: [buildLabour()] })).toEqual([
    'all',
    'intrapartum',
    'term',
  ]);
});

test('category filters skip a postnatal woman', () => {
  const outcome = { type: 'live_birth', date: '2027-01-04' };

  expect(listMatchingFilters({ gaDays: 283, pregnancy: { outcome } })).toEqual([
    'all',
    'postnatal',
  ]);
});

test('amber factors alone can match krst without highRisk', () => {
  const overrides = { patient: { dob: '1988-01-01', heightCm: 143 }, pregnancy: { para: 4 } };

  expect(listMatchingFilters(overrides)).toEqual(['all', 'krst', 'preterm']);
});

test('a referral moves a patient from alert to referred', () => {
  const sessions = [severeAnaemia];

  expect(listMatchingFilters({ sessions })).toEqual(['all', 'alert', 'preterm']);
  expect(listMatchingFilters({ sessions, referrals: [buildReferral()] })).toEqual([
    'all',
    'referred',
    'preterm',
  ]);
});

test('a closed pregnancy matches only closed', () => {
  expect(listMatchingFilters({ gaDays: 300, pregnancy: { closedOn: '2027-01-09' } })).toEqual([
    'closed',
  ]);
});

test('an archived patient matches only archived', () => {
  expect(listMatchingFilters({ patient: { archived: true }, sessions: [severeAnaemia] })).toEqual([
    'archived',
  ]);
});
