import {
  buildClock,
  buildEpisode,
  buildInstant,
  buildSession,
} from '../../dev/testing/recordBuilders';
import { findClosureErrors, findOutcomeTypeErrors, normalizeOutcome } from './outcomes';

const birth = {
  deliveryMode: 'caesarean',
  newborns: [{ status: 'live', weightG: 2100, apgar1: 7 }],
};

test('a miscarriage has no delivery mode and no newborns', () => {
  const outcome = normalizeOutcome({ ...birth, type: 'miscarriage' });

  expect(outcome).toEqual({ type: 'miscarriage', deliveryMode: null, newborns: null });
});

test('the newborns of a stillbirth are stillborn, without APGAR scores', () => {
  const { newborns } = normalizeOutcome({ ...birth, type: 'stillbirth' });

  expect(newborns).toEqual([{ status: 'stillborn', weightG: 2100, apgar1: null, apgar5: null }]);
});

test.each([
  [['live', 'stillborn'], []],
  [['stillborn'], ['live_newborn_required']],
])('a live birth with the newborns %j has the errors %j', (statuses, expectedCodes) => {
  const newborns = statuses.map((status) => ({ status }));

  const errors = findOutcomeTypeErrors({ type: 'live_birth', newborns });

  expect(errors.map(({ code }) => code)).toEqual(expectedCodes);
});

test.each([
  ['2026-05-31', ['before_pregnancy', 'before_last_care']],
  ['2027-01-04', ['before_last_care']],
  ['2027-01-05', []],
  ['2027-01-10', ['future_date']],
])('closing on %s after a session on 2027-01-05 has the errors %j', (closedOn, expectedCodes) => {
  const sessions = [buildSession({ date: buildInstant('06:00', '2027-01-05') })];

  const errors = findClosureErrors(closedOn, {
    episode: buildEpisode({ sessions }),
    ...buildClock(),
  });

  expect(errors.map(({ code }) => code)).toEqual(expectedCodes);
});
