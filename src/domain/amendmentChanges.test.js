import { buildInstant, buildObservation } from '../../testing/recordBuilders';
import { groupAmendmentChanges } from './amendmentChanges';

const observation = buildObservation({ fhrBpm: 140, dilationCm: 4 });
const { observedAt } = observation;

function groupObservationChange(previous, value) {
  return groupAmendmentChanges([
    { field: `fields.observations.${observation.id}`, previous, value },
  ]);
}

test('both pressures are one change', () => {
  const groups = groupAmendmentChanges([
    { field: 'fields.bpSys', previous: 150, value: 120 },
    { field: 'fields.bpDia', previous: 80, value: 80 },
  ]);

  expect(groups).toEqual([{ changes: [{ field: 'bp', previous: '150/80', value: '120/80' }] }]);
});

test('danger signs that were not asked differ from none found', () => {
  const [{ changes }] = groupAmendmentChanges([{ field: 'fields.dangerSigns', value: [] }]);

  expect(changes).toEqual([{ field: 'dangerSigns', previous: null, value: [] }]);
});

test('a corrected observation lists only its changed values', () => {
  const groups = groupObservationChange(observation, { ...observation, fhrBpm: 104 });

  expect(groups).toEqual([
    { observedAt, changes: [{ field: 'fhrBpm', previous: 140, value: 104 }] },
  ]);
});

test('a moved observation lists both times', () => {
  const value = buildInstant('08:00');

  const [{ changes }] = groupObservationChange(observation, { ...observation, observedAt: value });

  expect(changes).toEqual([{ field: 'observedAt', previous: observedAt, value }]);
});

test('a removed observation lists every value that it had', () => {
  const [{ changes }] = groupObservationChange(observation, undefined);

  expect(changes).toEqual([
    { field: 'fhrBpm', previous: 140, value: null },
    { field: 'dilationCm', previous: 4, value: null },
  ]);
});

test('a corrected twin is identified by its number', () => {
  const firstTwin = { status: 'live', weightG: 2400 };
  const previous = [firstTwin, { status: 'live', weightG: 1200 }];
  const value = [firstTwin, { status: 'live', weightG: 2100 }];

  expect(groupAmendmentChanges([{ field: 'fields.newborns', previous, value }])).toEqual([
    { newbornNumber: 2, changes: [{ field: 'weightG', previous: 1200, value: 2100 }] },
  ]);
});
