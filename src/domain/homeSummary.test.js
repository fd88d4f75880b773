import {
  buildReferral,
  buildLabour,
  buildClock,
  buildEntry,
  buildInstant,
  buildSession,
  buildVisit,
  MIDWIFE_ID,
} from '../../testing/recordBuilders';
import { addDays } from './calendarDates';
import { summarizeHome } from './homeSummary';

const clock = buildClock();

function buildHighRiskEntry(content) {
  return buildEntry({
    sessions: [buildSession({ fields: { bpSys: 150, bpDia: 95 } })],
    ...content,
  });
}

test("today's open visits come first in time order, then the done ones", () => {
  const visits = [
    buildVisit({ dueAt: buildInstant('08:00'), status: 'done' }),
    buildVisit({ dueAt: buildInstant('23:59') }),
    buildVisit({ dueAt: buildInstant('00:00') }),
    buildVisit({ status: 'cancelled' }),
    buildVisit({ dueAt: buildInstant('00:00', '2027-01-10') }),
  ];

  const { todayItems } = summarizeHome([buildEntry({ visits })], clock, null);

  expect(todayItems.map(({ visit }) => visit)).toEqual([visits[2], visits[1], visits[0]]);
});

test('an unchanged visit moves from today to overdue to missed as the clock advances', () => {
  const caseload = [buildEntry({ visits: [buildVisit({ dueAt: buildInstant('11:00') })] })];
  function countVisitsAt(time, date) {
    const summary = summarizeHome(caseload, buildClock(buildInstant(time, date)), null);
    return [summary.todayItems.length, summary.overdue.length, summary.missed.length];
  }

  expect(countVisitsAt('23:59', '2027-01-09')).toEqual([1, 0, 0]);
  expect(countVisitsAt('10:59', '2027-01-10')).toEqual([0, 1, 0]);
  expect(countVisitsAt('11:00', '2027-01-10')).toEqual([0, 0, 1]);
});

test('the high-risk count omits archived patients and closed pregnancies', () => {
  const caseload = [
    buildHighRiskEntry(),
    buildHighRiskEntry({ patient: { archived: true } }),
    buildHighRiskEntry({ pregnancy: { closedOn: clock.today } }),
    buildEntry(),
  ];

  expect(summarizeHome(caseload, clock, null).groups.highRisk.count).toBe(1);
});

test.each([
  [MIDWIFE_ID, 1],
  [null, 2],
])('with ownerId %s the high-risk count is %i', (ownerId, expectedCount) => {
  const caseload = [
    buildHighRiskEntry(),
    buildHighRiskEntry({ patient: { ownerId: 'colleague-id' } }),
  ];

  expect(summarizeHome(caseload, clock, ownerId).groups.highRisk.count).toBe(expectedCount);
});

test('a group counts all its patients and keeps the three nearest their EDD', () => {
  const caseload = [9, 14, 12, 0, 15, 3].map((dayCount) =>
    buildEntry({ pregnancy: { eddOverride: addDays(clock.today, dayCount) } }),
  );

  expect(summarizeHome(caseload, clock, null).groups.dueSoon).toEqual({
    count: 5,
    entries: [caseload[3], caseload[5], caseload[0]],
  });
});

test('the first rows of a group are chosen among all 250 patients', () => {
  const dayCountsByIndex = { 10: 2, 120: 3, 249: 1 };
  const caseload = Array.from({ length: 250 }, (_, index) =>
    buildEntry({ pregnancy: { eddOverride: addDays(clock.today, dayCountsByIndex[index] ?? 9) } }),
  );

  expect(summarizeHome(caseload, clock, null).groups.dueSoon).toEqual({
    count: 250,
    entries: [caseload[249], caseload[10], caseload[120]],
  });
});

test.each([
  ['30 minutes', '09:30', 1],
  ['3 hours', '07:00', 0],
])('%s after a birth at %s, observedBirths has length %i', (_, time, expectedLength) => {
  const sessions = [buildLabour({}, { deliveredAt: buildInstant(time) })];

  const { observedBirths } = summarizeHome([buildEntry({ sessions })], clock, null);

  expect(observedBirths).toHaveLength(expectedLength);
});

test('an alert with a refused referral moves from the alert group to the recheck group', () => {
  const entry = buildEntry({
    sessions: [buildSession({ fields: { hbGdl: 6 } })],
    referrals: [buildReferral({ isRefused: true })],
  });

  const { groups } = summarizeHome([entry], clock, null);

  expect(groups).toMatchObject({ alert: { count: 0 }, recheck: { count: 1 } });
});

test.each([
  ['an alert that she recorded', { fields: { hbGdl: 6 } }, 1],
  ['a labour that she admitted', { type: 'INC' }, 1],
  ['a routine session that she recorded', { fields: { hbGdl: 12 } }, 0],
  ['an alert that another recorded', { fields: { hbGdl: 6 }, createdBy: 'b', updatedBy: 'b' }, 0],
])("a colleague's patient with %s has the expected count in her scope", (_, session, expected) => {
  const sessions = [buildSession(session)];
  const entry = buildEntry({ gaDays: 275, patient: { ownerId: 'colleague' }, sessions });

  expect(summarizeHome([entry], clock, MIDWIFE_ID).patientCount).toBe(expected);
});
