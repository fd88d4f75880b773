import {
  buildClock,
  buildEntry,
  buildInstant,
  buildVisit,
  MIDWIFE_ID,
} from '../../testing/recordBuilders';
import { findLateItems, getWeekRange, listAgendaDays } from './agenda';
import { buildAgendaRows } from './agendaRows';

const clock = buildClock();
const week = { ...getWeekRange(clock.today), timeZone: clock.timeZone, ownerId: null };

const buildVisitAt = (date, time, overrides) =>
  buildVisit({ dueAt: buildInstant(time, date), ...overrides });

function listRowTypes(visits, options) {
  const caseload = [buildEntry({ visits })];
  const lateItems = findLateItems(caseload, clock, null);
  const days = listAgendaDays(caseload, week);
  return buildAgendaRows({ lateItems, days, date: clock.today, ...options }).map(
    ({ type }) => type,
  );
}

test.each(['2027-01-04', '2027-01-10'])('the week of %s is 4 to 10 January', (date) => {
  expect(getWeekRange(date)).toEqual({ startsOn: '2027-01-04', endsOn: '2027-01-10' });
});

test('a week holds the visits between its local midnights', () => {
  const visits = [
    buildVisitAt('2027-01-03', '23:59'),
    buildVisitAt('2027-01-04', '00:00'),
    buildVisitAt('2027-01-10', '23:59'),
    buildVisitAt('2027-01-11', '00:00'),
  ];

  const days = listAgendaDays([buildEntry({ visits })], week);

  expect(days.map(({ date }) => date)).toEqual(['2027-01-04', '2027-01-10']);
});

test('a cancelled visit is listed and not counted', () => {
  const visits = [buildVisit(), buildVisit({ status: 'cancelled' })];

  const [day] = listAgendaDays([buildEntry({ visits })], week);

  expect([day.items.length, day.visitCount]).toEqual([2, 1]);
});

test.each([
  [MIDWIFE_ID, 'colleague-id', 1],
  ['colleague-id', MIDWIFE_ID, 1],
  ['colleague-id', 'colleague-id', 0],
])(
  'with patient owner %s and visit owner %s, her scope has %i days',
  (patientOwnerId, ownerId, expectedCount) => {
    const entry = buildEntry({
      patient: { ownerId: patientOwnerId },
      visits: [buildVisit({ ownerId })],
    });

    expect(listAgendaDays([entry], { ...week, ownerId: MIDWIFE_ID })).toHaveLength(expectedCount);
  },
);

test('late visits are split at 24 hours, most recent first', () => {
  const visits = [
    buildVisitAt('2026-11-02', '09:00'),
    buildVisitAt('2027-01-08', '10:00'),
    buildVisitAt('2027-01-08', '10:01'),
  ];

  expect(findLateItems([buildEntry({ visits })], clock, null)).toMatchObject({
    overdue: [{ visit: visits[2] }],
    missed: [{ visit: visits[1] }, { visit: visits[0] }],
  });
});

test('a planned visit of a closed pregnancy is not late', () => {
  const entry = buildEntry({
    pregnancy: { closedOn: '2027-01-06' },
    visits: [buildVisitAt('2027-01-05', '09:00')],
  });

  expect(findLateItems([entry], clock, null).missed).toEqual([]);
});

test.each(['day', 'week'])('the %s view pins a missed visit once, above today', (view) => {
  const visits = [buildVisitAt('2027-01-06', '09:00'), buildVisit()];

  expect(listRowTypes(visits, { view })).toEqual([
    'lateHeading',
    'lateVisit',
    'dayHeading',
    'visit',
  ]);
});

test.each([
  [false, 2],
  [true, 300],
])(
  'with isLateExpanded %s, %i of 300 missed visits have a row',
  (isLateExpanded, expectedCount) => {
    const visits = Array.from({ length: 300 }, () => buildVisitAt('2026-12-01', '09:00'));

    const rowTypes = listRowTypes(visits, { view: 'day', isLateExpanded });

    expect(rowTypes.filter((type) => ['visit', 'lateVisit'].includes(type))).toHaveLength(
      expectedCount,
    );
  },
);
