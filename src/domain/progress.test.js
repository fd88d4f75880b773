import {
  buildAncSessions,
  buildClock,
  buildEpisode,
  buildInstant,
  buildVisit,
} from '../../testing/recordBuilders';
import { computeProgress } from './progress';

const getTimeline = (records) => computeProgress(buildEpisode(records), buildClock()).timeline;

test('the timeline runs from the LMP through the EDD to day 42', () => {
  expect(getTimeline()).toMatchObject({
    startDate: '2026-06-01',
    endDate: '2027-03-08',
    lastDate: '2027-04-19',
  });
});

test('the timeline holds the sessions and today', () => {
  expect(getTimeline({ sessions: buildAncSessions({ 60: {}, 150: {} }) })).toMatchObject({
    sessionDays: [60, 150],
    todayDay: 222,
  });
});

test('the timeline holds planned visits, and no missed or cancelled one', () => {
  const visits = [
    buildVisit({ dueAt: buildInstant('09:00', '2027-01-02') }),
    buildVisit({ dueAt: buildInstant('09:00', '2027-01-16'), status: 'cancelled' }),
    buildVisit({ dueAt: buildInstant('09:00', '2027-01-23') }),
  ];

  expect(getTimeline({ visits }).visitDays).toEqual([236]);
});

test('past the EDD, the third trimester extends to today', () => {
  expect(getTimeline({ pregnancy: { eddOverride: '2026-12-30' } }).periods[2].endDay).toBe(290);
});

test('after a miscarriage, the postnatal period follows the first trimester', () => {
  const pregnancy = { outcome: { type: 'miscarriage', date: '2026-08-10' } };

  expect(getTimeline({ pregnancy }).periods).toEqual([
    { trimester: 1, startDay: 0, endDay: 70 },
    { trimester: null, startDay: 70, endDay: 112 },
  ]);
});

test('an undated pregnancy has no timeline', () => {
  expect(getTimeline({ pregnancy: { lmp: null } })).toBeNull();
});
