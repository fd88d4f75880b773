import {
  buildClock,
  buildEpisode,
  buildInstant,
  buildSession,
  buildVisit,
} from '../../testing/recordBuilders';
import { addDays } from './calendarDates';
import { planPostnatalVisits, suggestNextAncVisit } from './visitPlans';

const clock = buildClock();

function suggestVisit(gaDays, session) {
  const pregnancy = { lmp: addDays(clock.today, -gaDays) };
  return suggestNextAncVisit(buildEpisode({ pregnancy, sessions: [buildSession(session)] }), clock);
}

function planVisits(date, records) {
  const episode = buildEpisode({
    pregnancy: { outcome: { type: 'live_birth', date } },
    ...records,
  });
  return planPostnatalVisits(episode, clock).map(({ code, dueOn }) => `${code} ${dueOn}`);
}

test.each([
  [195, 28],
  [196, 14],
  [251, 14],
  [252, 7],
  [284, 3],
])('on day %i the next ANC visit is in %i days', (gaDays, dayCount) => {
  expect(suggestVisit(gaDays).dueAt).toBe(buildInstant('09:00', addDays(clock.today, dayCount)));
});

test('no ANC visit is suggested from 41w0d', () => {
  expect(suggestVisit(287)).toBeNull();
});

test.each([
  [{ bpSys: 150 }, '2027-01-16'],
  [{ hbGdl: 10 }, '2027-02-06'],
])('at 20 weeks with %j the next ANC visit is on %s', (fields, expected) => {
  expect(suggestVisit(140, { fields }).dueOn).toBe(expected);
});

test('the visit after a session of months ago is tomorrow', () => {
  expect(suggestVisit(200, { date: buildInstant('09:00', '2026-10-01') }).dueOn).toBe('2027-01-10');
});

test('a delivery today plans KF1 to KF4', () => {
  expect(planVisits('2027-01-09')).toEqual([
    'KF1 2027-01-10',
    'KF2 2027-01-14',
    'KF3 2027-01-23',
    'KF4 2027-02-13',
  ]);
});

test('a delivery reported late plans no visit in the past', () => {
  expect(planVisits('2026-12-20')).toEqual(['KF3 2027-01-10', 'KF4 2027-01-24']);
});

test('a window with a session or an open visit is not planned again', () => {
  const sessions = [buildSession({ type: 'PNC', fields: { pncVisit: 'KF1' } })];
  const visits = [buildVisit({ kind: 'PNC', dueAt: buildInstant('09:00', '2027-01-12') })];

  expect(planVisits('2027-01-09', { sessions, visits })).toEqual([
    'KF3 2027-01-23',
    'KF4 2027-02-13',
  ]);
});
