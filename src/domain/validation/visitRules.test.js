import {
  buildClock,
  buildEpisode,
  buildInstant,
  buildVisit,
} from '../../../testing/recordBuilders';
import { findVisitErrors } from './visitRules';

const pastVisit = buildVisit({ dueAt: buildInstant('23:59', '2027-01-08') });
const outcome = { type: 'live_birth', date: '2027-01-08' };

function listErrorCodes(visit, { pregnancy, stored } = {}) {
  const context = { episode: buildEpisode({ pregnancy }), stored, ...buildClock() };
  return findVisitErrors(visit, context).map(({ code }) => code);
}

test('a new visit before today is refused', () => {
  expect(listErrorCodes(pastVisit)).toEqual(['visit_in_past']);
});

test('a new visit earlier today is valid', () => {
  expect(listErrorCodes(buildVisit({ dueAt: buildInstant('00:00') }))).toEqual([]);
});

test('a stored visit may keep its past dueAt', () => {
  expect(listErrorCodes(pastVisit, { stored: pastVisit })).toEqual([]);
});

test.each([
  ['ANC', ['anc_visit_after_delivery']],
  ['PNC', []],
])('after a delivery, a visit of kind %s has the errors %j', (kind, expectedCodes) => {
  expect(listErrorCodes(buildVisit({ kind }), { pregnancy: { outcome } })).toEqual(expectedCodes);
});

test('a visit in a closed pregnancy is refused', () => {
  expect(listErrorCodes(buildVisit(), { pregnancy: { closedOn: '2027-01-08' } })).toEqual([
    'care_ended',
  ]);
});
