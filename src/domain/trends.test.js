import {
  buildAncSessions,
  buildClock,
  buildEpisode,
  buildInstant,
  buildLabour,
  buildManualRisk,
  buildSession,
} from '../../testing/recordBuilders';
import { computeProgress } from './progress';

const TWINS = [buildManualRisk({ code: 'multiple_pregnancy' })];

function getTrend(code, fieldsByGaDays, records) {
  const sessions = buildAncSessions(fieldsByGaDays);
  const { trends } = computeProgress(buildEpisode({ sessions, ...records }), buildClock());
  return trends.find((trend) => trend.code === code);
}

test.each([
  ['bp', { bpSys: 139, bpDia: 89 }, 'normal', null],
  ['bp', { bpSys: 140, bpDia: 80 }, 'high', 'red'],
  ['bp', { bpSys: 130, bpDia: 90 }, 'high', 'red'],
  ['bp', { bpSys: 90 }, 'normal', null],
  ['bp', { bpSys: 89, bpDia: 50 }, 'low', 'amber'],
  ['fundalCm', { fundalCm: 29 }, 'below', 'amber'],
  ['fundalCm', { fundalCm: 31 }, 'within', null],
  ['fundalCm', { fundalCm: 34 }, 'above', 'amber'],
  ['fhrBpm', { fhrBpm: 109 }, 'low', 'red'],
  ['fhrBpm', { fhrBpm: 110 }, 'normal', null],
  ['fhrBpm', { fhrBpm: 160 }, 'normal', null],
  ['fhrBpm', { fhrBpm: 140, secondFetusFhrBpm: 161 }, 'high', 'red'],
  ['hbGdl', { hbGdl: 11 }, 'normal', null],
  ['hbGdl', { hbGdl: 10.9 }, 'low', 'amber'],
  ['hbGdl', { hbGdl: 6.9 }, 'low', 'red'],
  ['muacCm', { muacCm: 23.5 }, 'normal', null],
  ['muacCm', { muacCm: 23.4 }, 'low', 'amber'],
])('%s with %j at week 32 is %s', (code, fields, verdict, severity) => {
  expect(getTrend(code, { 224: fields }).latest).toMatchObject({ verdict, severity });
});

test('a session without Hb leaves the earlier Hb as the latest', () => {
  expect(getTrend('hbGdl', { 100: { hbGdl: 10 }, 200: { bpSys: 120 } }).latest.day).toBe(100);
});

test('a voided session has no point', () => {
  const sessions = [buildSession({ voided: true, fields: { hbGdl: 10 } })];

  expect(getTrend('hbGdl', {}, { sessions })).toMatchObject({ entries: [], latest: null });
});

test('redating moves every point and changes its verdict', () => {
  const pregnancy = { eddOverride: '2027-04-05' };

  const { entries } = getTrend(
    'fundalCm',
    { 168: { fundalCm: 24 }, 196: { fundalCm: 28 } },
    { pregnancy },
  );

  expect(entries).toMatchObject([
    { day: 140, verdict: 'above' },
    { day: 168, verdict: 'above' },
  ]);
});

test('an undated pregnancy has fundal heights by date, with no band or verdict', () => {
  const trend = getTrend('fundalCm', { 196: { fundalCm: 28 } }, { pregnancy: { lmp: null } });

  expect(trend).toMatchObject({ axis: 'date', band: null, latest: { verdict: null } });
});

test('a fundal height before week 16 has no verdict', () => {
  expect(getTrend('fundalCm', { 100: { fundalCm: 12 } })).toMatchObject({
    latest: { verdict: null },
    notes: ['outside_weeks'],
  });
});

test.each(['fundalCm', 'weightGainKg'])('twins have no %s band or verdict', (code) => {
  const records = { manualRisks: TWINS, pregnancy: { prePregnancyWeightKg: 54 } };

  const trend = getTrend(code, { 210: { fundalCm: 38, weightKg: 72 } }, records);

  expect(trend).toMatchObject({ band: null, latest: { verdict: null }, notes: ['multiple'] });
});

test('the gain counts from the pre-pregnancy weight, on the band of her BMI', () => {
  const trend = getTrend(
    'weightGainKg',
    { 210: { weightKg: 89.4 } },
    { pregnancy: { prePregnancyWeightKg: 80 } },
  );

  expect(trend.latest).toMatchObject({ values: [{ value: 9.4 }], verdict: 'above' });
});

test('without a pre-pregnancy weight, a first-trimester weight is the baseline', () => {
  expect(getTrend('weightGainKg', { 90: { weightKg: 55 }, 210: { weightKg: 64 } })).toMatchObject({
    entries: [{ verdict: null }, { values: [{ value: 9 }], verdict: 'within' }],
    notes: ['first_trimester_baseline'],
  });
});

test('without any baseline, the weight itself is plotted without a band', () => {
  expect(getTrend('weightKg', { 91: { weightKg: 55 } })).toMatchObject({
    band: null,
    latest: { values: [{ value: 55 }] },
  });
});

test('without her height the gain has no band', () => {
  const trend = getTrend('weightGainKg', { 60: { weightKg: 55 } }, { patient: { heightCm: null } });

  expect(trend).toMatchObject({ band: null, notes: expect.arrayContaining(['no_height']) });
});

test('an FHR that is no longer heard replaces the normal verdict', () => {
  const trend = getTrend('fhrBpm', { 180: { fhrBpm: 140 }, 210: { isFhrNotHeard: true } });

  expect(trend.latest).toMatchObject({ verdict: 'not_heard', severity: 'red' });
});

test('a labour gives its last BP before the birth to the pregnancy, and the last after it to day 0', () => {
  const labour = buildLabour(
    {
      '04:00': { bpSys: 120 },
      '07:00': { bpSys: 150 },
      '08:15': { bpSys: 130 },
      '08:30': { bpSys: 110 },
    },
    { deliveredAt: buildInstant('08:00') },
  );

  const { trends, postnatal } = computeProgress(buildEpisode({ sessions: [labour] }), buildClock());

  expect(trends[0].entries).toMatchObject([{ values: [{ value: 150 }] }]);
  expect(postnatal.trends[0].entries).toMatchObject([{ day: 0, values: [{ value: 110 }] }]);
});

test.each([
  [37.9, 'normal'],
  [38, 'high'],
])('a postnatal temperature of %s is %s', (temperatureC, verdict) => {
  const episode = buildEpisode({
    pregnancy: { outcome: { type: 'live_birth', date: '2027-01-04' } },
    sessions: [buildSession({ type: 'PNC', fields: { temperatureC } })],
  });

  expect(computeProgress(episode, buildClock()).postnatal.trends[1].latest).toMatchObject({
    day: 5,
    verdict,
  });
});
