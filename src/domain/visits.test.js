import {
  buildClock,
  buildInstant,
  buildSession,
  buildVisit,
} from '../../dev/testing/recordBuilders';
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

test('a session finds the open visit of its type on its local date', () => {
  const visits = [
    { kind: 'PNC' },
    { dueAt: buildInstant('23:00', '2027-01-08') },
    { status: 'cancelled' },
    {},
  ].map(buildVisit);

  expect(findVisitForSession(visits, buildSession({ date: buildInstant('06:00') }), timeZone)).toBe(
    visits[3],
  );
});
