import {
  MIDWIFE_ID,
  buildClock,
  buildEpisode,
  buildInstant,
  buildLabour,
  buildManualRisk,
  buildSession,
} from '../../testing/recordBuilders';
import { listFactorStates } from './factorStates';

function getState(code, overrides) {
  return listFactorStates(buildEpisode(overrides), buildClock()).find(
    ({ factor }) => factor.code === code,
  );
}

/** Returns one session an hour from 05:00. */
function buildHbSessions(values) {
  return values.map((hbGdl, index) =>
    buildSession({ date: buildInstant(`0${5 + index}:00`), fields: { hbGdl } }),
  );
}

test('all 48 factors are listed', () => {
  expect(listFactorStates(buildEpisode(), buildClock())).toHaveLength(48);
});

test.each([
  [[], 'not_assessed'],
  [[12], 'not_detected'],
  [[12, 10], 'active'],
  [[10, 12], 'cleared'],
])('with the Hb values %j anaemia is %s', (values, expected) => {
  expect(getState('anaemia', { sessions: buildHbSessions(values) }).state).toBe(expected);
});

test('an undetected factor has its latest value', () => {
  expect(getState('anaemia', { sessions: buildHbSessions([13, 12]) }).latest).toEqual({
    field: 'hbGdl',
    value: 12,
    measuredAt: buildInstant('06:00'),
  });
});

test('a cleared auto period runs from the first abnormal value to the next normal one', () => {
  expect(
    getState('anaemia', { sessions: buildHbSessions([9, 10, 12, 10]) }).clearedPeriods,
  ).toEqual([
    {
      trigger: { field: 'hbGdl', value: 9 },
      detectedAt: buildInstant('05:00'),
      clearedAt: buildInstant('07:00'),
    },
  ]);
});

test('a cleared manual period has both authors and times', () => {
  const record = buildManualRisk({
    active: false,
    updatedAt: buildInstant('09:30'),
    updatedBy: 'colleague',
  });

  expect(getState('diabetes', { manualRisks: [record] }).clearedPeriods).toEqual([
    {
      detectedAt: record.detectedAt,
      createdBy: MIDWIFE_ID,
      clearedAt: record.updatedAt,
      clearedBy: 'colleague',
    },
  ]);
});

test('a dismissed suggestion is not a cleared period', () => {
  const manualRisks = [buildManualRisk({ active: false, isDismissed: true })];

  expect(getState('diabetes', { manualRisks }).state).toBe('not_set');
});

test.each(['serotinus', 'polyhydramnios'])('%s is cleared at the delivery', (code) => {
  const deliveredAt = buildInstant('09:45');
  const overrides = {
    pregnancy: { lmp: '2026-03-20' },
    sessions: [buildLabour({}, { deliveredAt })],
    manualRisks: [buildManualRisk({ code: 'polyhydramnios' })],
  };

  expect(getState(code, overrides)).toMatchObject({
    state: 'cleared',
    clearedPeriods: [{ clearedAt: deliveredAt }],
  });
});
