import {
  buildClock,
  buildInstant,
  buildLabour,
  buildObservation,
} from '../../testing/recordBuilders';
import { getLabourStage, getPartograph, getStageLimit, listDueObservations } from './partograph';

const { now } = buildClock();
const deliveredAt = buildInstant('08:00');

test('there is no partograph under 4 cm', () => {
  expect(getPartograph(buildLabour({ '04:00': { dilationCm: 3.5 } }))).toBeNull();
});

test('the lines start at the first dilation of 4 cm or more', () => {
  expect(
    getPartograph(buildLabour({ '06:00': { dilationCm: 6 }, '03:00': { dilationCm: 2 } })),
  ).toMatchObject({
    startedAt: buildInstant('06:00'),
    dilationPoints: [{ hours: 0, value: 6 }],
    alertLine: [
      { hours: 0, value: 6 },
      { hours: 4, value: 10 },
    ],
    actionLine: [
      { hours: 4, value: 6 },
      { hours: 8, value: 10 },
    ],
  });
});

test.each([
  ['01:00', 'normal'],
  ['01:01', 'alert'],
  ['04:59', 'alert'],
  ['05:00', 'action'],
])('4 cm at 23:00 and 6 cm at %s the next day is %s', (time, expected) => {
  const observations = [
    buildObservation({ observedAt: buildInstant('23:00', '2027-01-08'), dilationCm: 4 }),
    buildObservation({ observedAt: buildInstant(time), dilationCm: 6 }),
  ];

  expect(getPartograph(buildLabour({}, { observations })).delayStatus).toBe(expected);
});

test.each([
  [3, {}, 'latent'],
  [4, {}, 'active'],
  [10, {}, 'second'],
  [10, { deliveredAt }, 'third'],
  [10, { deliveredAt, placentaDeliveredAt: deliveredAt }, 'fourth'],
  [6, { deliveredAt, deliveryMode: 'caesarean' }, 'fourth'],
])('%i cm with %j is the stage %s', (dilationCm, fields, expected) => {
  expect(getLabourStage(buildLabour({ '04:00': { dilationCm } }, fields)).stage).toBe(expected);
});

test.each([
  [0, '11:00'],
  [1, '10:00'],
])('with para %i, full dilation at 09:00 reaches its limit at %s', (para, time) => {
  expect(getStageLimit(buildLabour({ '09:00': { dilationCm: 10 } }), { para, now }).limitAt).toBe(
    buildInstant(time),
  );
});

test('each value is due one interval after its own last measurement', () => {
  const session = buildLabour({
    '09:00': { dilationCm: 5, bpSys: 120, contractionCount: 3 },
    '09:45': { fhrBpm: 140 },
  });

  expect(listDueObservations(session, now)).toEqual([
    { code: 'contractionCount', dueAt: buildInstant('09:30'), isDue: true },
    { code: 'fhrBpm', dueAt: buildInstant('10:15'), isDue: false },
    { code: 'dilationCm', dueAt: buildInstant('13:00'), isDue: false },
    { code: 'bpSys', dueAt: buildInstant('13:00'), isDue: false },
  ]);
});

test.each([
  ['07:30', ['08:15']],
  ['08:14', ['08:30']],
  ['08:45', ['09:00']],
  ['09:00', ['09:30']],
  ['09:30', ['10:00']],
  ['10:00', []],
])('after a birth at 08:00 and a check at %s the next is due at %j', (time, dueTimes) => {
  const checks = listDueObservations(
    buildLabour({ [time]: { pulseBpm: 80 } }, { deliveredAt }),
    now,
  );

  expect(checks.map(({ dueAt }) => dueAt)).toEqual(
    dueTimes.map((dueTime) => buildInstant(dueTime)),
  );
});

test.each([{ disposition: 'referred' }, { deliveredAt: buildInstant('04:00') }])(
  'nothing is due at 10:00 with %j',
  (fields) => {
    expect(listDueObservations(buildLabour({}, fields), now)).toEqual([]);
  },
);
