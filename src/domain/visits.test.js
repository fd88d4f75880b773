import {
  buildEpisode,
  buildClock,
  buildInstant,
  buildSession,
  buildVisit,
} from '../../testing/recordBuilders';
import { findVisitForSession, getVisitStatus, isVisitOverdue, listVisitsToCancel } from './visits';

const { now, timeZone } = buildClock();

test.each([
  ['2027-01-09', '10:00', 'planned', false],
  ['2027-01-09', '09:59', 'planned', true],
  ['2027-01-08', '10:01', 'planned', true],
  ['2027-01-08', '10:00', 'missed', false],
])('a visit due on %s at %s is %s with overdue %s', (date, time, status, isOverdue) => {
  const visit = buildVisit({ dueAt: buildInstant(time, date) });

  expect([getVisitStatus(visit, now), isVisitOverdue(visit, now)]).toEqual([status, isOverdue]);
});

test('a done visit is never missed', () => {
  expect(
    getVisitStatus(buildVisit({ status: 'done', dueAt: buildInstant('09:00', '2027-01-01') }), now),
  ).toBe('done');
});

test.each([
  ['delivery', ['ANC']],
  ['closure', ['ANC', 'PNC']],
  ['archive', ['ANC', 'PNC']],
])('%s cancels the open visits of kind %j', (event, expected) => {
  const visits = [
    {},
    { kind: 'PNC' },
    { status: 'done' },
    { deletedAt: buildInstant('09:00') },
  ].map(buildVisit);

  expect(listVisitsToCancel(visits, event).map(({ kind }) => kind)).toEqual(expected);
});

function findVisit(content, sessionOverrides) {
  return findVisitForSession(buildEpisode(content), buildSession(sessionOverrides), timeZone);
}

test('a session finds the open visit of its type on its local date', () => {
  const visits = [
    { kind: 'PNC' },
    { dueAt: buildInstant('23:00', '2027-01-08') },
    { status: 'cancelled' },
    {},
  ].map(buildVisit);

  expect(findVisit({ visits }, { date: buildInstant('06:00') })).toBe(visits[3]);
});

describe('a session without a visit on its date', () => {
  const buildVisits = (kind, dates) =>
    dates.map((date) => buildVisit({ kind, dueAt: buildInstant('09:00', date) }));
  // KF1 is 5 to 7 January, and KF2 is 8 to 12 January.
  const pregnancy = { outcome: { type: 'live_birth', date: '2027-01-05' } };

  test('finds the latest missed ANC visit', () => {
    const visits = buildVisits('ANC', ['2026-12-10', '2027-01-07']);

    expect(findVisit({ visits })).toBe(visits[1]);
  });

  test('does not find a later ANC visit', () => {
    expect(findVisit({ visits: buildVisits('ANC', ['2027-01-10']) })).toBeNull();
  });

  test('finds the PNC visit of its KF window', () => {
    const visits = buildVisits('PNC', ['2027-01-06', '2027-01-10', '2027-01-19']);

    expect(findVisit({ pregnancy, visits }, { type: 'PNC' })).toBe(visits[1]);
  });

  test('does not find a follow-up visit in a KF window that has a session', () => {
    const visits = buildVisits('PNC', ['2027-01-11']);
    const sessions = [buildSession({ type: 'PNC', date: buildInstant('09:00', '2027-01-08') })];

    expect(findVisit({ pregnancy, sessions, visits }, { type: 'PNC' })).toBeNull();
  });
});
