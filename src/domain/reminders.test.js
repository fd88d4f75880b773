import {
  buildClock,
  buildEpisode,
  buildInstant,
  buildVisit,
  MIDWIFE_ID,
} from '../../testing/recordBuilders';
import { planReminders } from './reminders';

const dueAt = buildInstant('09:00', '2027-01-12');

function planEpisodeReminders(content, clock = buildClock()) {
  return planReminders([buildEpisode(content)], MIDWIFE_ID, clock);
}

test.each([
  ['with its switch off', { reminder: false }],
  ['of a colleague', { ownerId: 'colleague-id' }],
  ['that is done', { status: 'done' }],
])('a visit %s has no reminder', (_, overrides) => {
  expect(planEpisodeReminders({ visits: [buildVisit({ dueAt, ...overrides })] })).toEqual([]);
});

test('a planned visit of an archived patient has no reminder', () => {
  const content = { patient: { archived: true }, visits: [buildVisit({ dueAt })] };

  expect(planEpisodeReminders(content)).toEqual([]);
});

test.each([
  ['06:59', 1],
  ['07:00', 0],
])('at %s on the day before a visit, %i reminders are ahead', (time, expectedCount) => {
  const clock = buildClock(buildInstant(time, '2027-01-11'));

  expect(planEpisodeReminders({ visits: [buildVisit({ dueAt })] }, clock)).toHaveLength(
    expectedCount,
  );
});

test('visits are grouped by local date, not by UTC date', () => {
  const firstDueAt = buildInstant('06:00', '2027-01-12');
  const visits = [buildVisit({ dueAt }), buildVisit({ dueAt: firstDueAt })];

  expect(planEpisodeReminders({ visits })).toMatchObject([
    { date: '2027-01-12', visitCount: 2, firstDueAt },
  ]);
});
