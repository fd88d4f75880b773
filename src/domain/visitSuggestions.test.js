import {
  buildReferral,
  buildClock,
  buildEpisode,
  buildInstant,
  buildSession,
  buildVisit,
} from '../../testing/recordBuilders';
import { getNewVisitDefaults, listSuggestedVisits } from './visitSuggestions';

const clock = buildClock();
const sessions = [buildSession()];
const alertSessions = [buildSession({ fields: { hbGdl: 6 } })];
const delivered = { pregnancy: { outcome: { type: 'live_birth', date: clock.today } } };

const listSuggestions = (content) => listSuggestedVisits(buildEpisode(content), clock);

test('an ANC session at 31w5d suggests a visit in two weeks, despite an earlier missed visit', () => {
  const visits = [buildVisit({ dueAt: buildInstant('09:00', '2027-01-05') })];

  expect(listSuggestions({ sessions, visits })).toMatchObject([
    { kind: 'ANC', dueOn: '2027-01-23' },
  ]);
});

test.each([
  ['without an ANC session', {}],
  ['with a later planned ANC visit', { sessions, visits: [buildVisit()] }],
  ['with an unanswered alert', { sessions: alertSessions }],
  ['with an open referral', { sessions, referrals: [buildReferral()] }],
  ['of an archived patient', { sessions, patient: { archived: true } }],
])('a pregnancy %s has no suggestion', (_, content) => {
  expect(listSuggestions(content)).toEqual([]);
});

test('an alert with a refused referral suggests the next ANC visit', () => {
  const referrals = [buildReferral({ isRefused: true })];

  expect(listSuggestions({ sessions: alertSessions, referrals })).toMatchObject([{ kind: 'ANC' }]);
});

test('a delivery suggests KF1 to KF4', () => {
  expect(listSuggestions(delivered).map(({ code }) => code)).toEqual(['KF1', 'KF2', 'KF3', 'KF4']);
});

test('a new visit after a delivery defaults to PNC', () => {
  expect(getNewVisitDefaults(buildEpisode(delivered), undefined, clock).kind).toBe('PNC');
});

test('a new visit today after the default time defaults to the next full hour', () => {
  const lateClock = buildClock(buildInstant('13:20'));

  expect(getNewVisitDefaults(buildEpisode(), clock.today, lateClock).dueAt).toBe(
    buildInstant('14:00'),
  );
});
