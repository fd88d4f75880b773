import {
  buildClock,
  buildEpisode,
  buildInstant,
  buildManualRisk,
  buildSession,
} from '../../testing/recordBuilders';
import clinicalCases from '../../server/tests/data/clinical-cases.json';
import { assessPregnancy } from './assessPregnancy';

const outcome = { type: 'live_birth', date: '2027-01-09' };

function assessOverrides(overrides, clock = buildClock()) {
  return assessPregnancy({ ...buildEpisode(overrides), ...clock });
}

function listRiskCodes(overrides) {
  return assessOverrides(overrides).risks.map(({ code }) => code);
}

test.each(clinicalCases)('$name', ({ expected, now, ...input }) => {
  const assessment = assessPregnancy({ ...input, now: new Date(now) });
  const riskCodes = assessment.risks.map(({ code }) => code);

  expect({ ...assessment, riskCodes }).toMatchObject(expected);
});

describe.each([
  ['maternal_age', 'patient', { dob: '2007-01-10' }, { dob: '2007-01-09' }],
  ['maternal_age', 'patient', { dob: '1991-01-09' }, { dob: '1991-01-10' }],
  ['short_stature', 'patient', { heightCm: 144.9 }, { heightCm: 145 }],
  ['grand_multiparity', 'pregnancy', { para: 4 }, { para: 3 }],
  [
    'short_birth_interval',
    'pregnancy',
    { lastBirthDate: '2024-06-02' },
    { lastBirthDate: '2024-06-01' },
  ],
  ['previous_caesarean', 'pregnancy', { hasPreviousCaesarean: true }, {}],
  ['serotinus', 'pregnancy', { lmp: '2026-03-21' }, { lmp: '2026-03-22' }],
  ['hypertension', 'ANC', { bpSys: 140 }, { bpSys: 139 }],
  ['hypertension', 'ANC', { bpSys: 120, bpDia: 90 }, { bpSys: 120, bpDia: 89 }],
  ['anaemia', 'ANC', { hbGdl: 10.9 }, { hbGdl: 11 }],
  ['chronic_energy_deficiency', 'ANC', { muacCm: 23.4 }, { muacCm: 23.5 }],
  ['proteinuria', 'ANC', { proteinuria: '+2' }, { proteinuria: '+1' }],
  ['abnormal_fetal_heart_rate', 'ANC', { fhrBpm: 109 }, { fhrBpm: 110 }],
  ['abnormal_fetal_heart_rate', 'ANC', { fhrBpm: 161 }, { fhrBpm: 160 }],
  ['abnormal_fetal_heart_rate', 'ANC', { secondFetusFhrBpm: 109 }, { secondFetusFhrBpm: 110 }],
  ['abnormal_fetal_heart_rate', 'ANC', { secondFetusFhrBpm: 161 }, { secondFetusFhrBpm: 160 }],
  ['postpartum_haemorrhage', 'INC', { bloodLossMl: 500 }, { bloodLossMl: 499 }],
  ['postnatal_fever', 'PNC', { temperatureC: 38 }, { temperatureC: 37.9 }],
])('%s in %s', (code, source, abnormalValues, normalValues) => {
  const toOverrides = (values) =>
    ['patient', 'pregnancy'].includes(source)
      ? { [source]: values }
      : { sessions: [buildSession({ type: source, fields: values })] };

  test(`is active with ${JSON.stringify(abnormalValues)}`, () => {
    expect(listRiskCodes(toOverrides(abnormalValues))).toEqual([code]);
  });

  test(`is inactive with ${JSON.stringify(normalValues)}`, () => {
    expect(listRiskCodes(toOverrides(normalValues))).toEqual([]);
  });
});

test('a null value matches no rule', () => {
  const sessions = [buildSession({ fields: { hbGdl: null, fhrBpm: null, dangerSigns: null } })];

  expect(assessOverrides({ patient: { heightCm: null }, sessions })).toMatchObject({
    risks: [],
    alerts: [],
    ksprScore: 2,
  });
});

test('a risk carries its trigger and the time of the measurement', () => {
  const session = buildSession({ fields: { bpSys: 130, bpDia: 95 } });

  expect(assessOverrides({ sessions: [session] }).risks).toMatchObject([
    { source: 'auto', severity: 'red', triggerValue: '130/95', detectedAt: session.date },
  ]);
});

test('a backdated session does not replace a later measurement', () => {
  const sessions = [
    buildSession({ fields: { hbGdl: 10 } }),
    buildSession({ date: buildInstant('08:00'), fields: { hbGdl: 12 } }),
  ];

  expect(listRiskCodes({ sessions })).toEqual(['anaemia']);
});

test('fever in an ANC session is not postnatal fever', () => {
  expect(listRiskCodes({ sessions: [buildSession({ fields: { temperatureC: 39 } })] })).toEqual([]);
});

test('the blood loss of a birth elsewhere counts', () => {
  expect(listRiskCodes({ pregnancy: { outcome: { ...outcome, bloodLossMl: 600 } } })).toEqual([
    'postpartum_haemorrhage',
  ]);
});

test('fetal factors end with the pregnancy', () => {
  const sessions = [buildSession({ fields: { fhrBpm: 170 } })];
  const manualRisks = [buildManualRisk({ code: 'breech_presentation' }), buildManualRisk()];

  expect(listRiskCodes({ pregnancy: { outcome }, sessions, manualRisks })).toEqual(['diabetes']);
});

test('a manual factor is listed once while any of its records is active', () => {
  const manualRisks = [buildManualRisk({ active: false }), buildManualRisk(), buildManualRisk()];

  expect(listRiskCodes({ manualRisks })).toEqual(['diabetes']);
});

test('closing freezes the gestational age', () => {
  expect(assessOverrides({ pregnancy: { closedOn: '2026-09-09' } }).gaDays).toBe(100);
});

test('an ultrasound EDD keeps its date in Asia/Jayapura', () => {
  const clock = buildClock('2027-01-08T15:30:00Z', 'Asia/Jayapura');

  expect(assessOverrides({ pregnancy: { eddOverride: '2027-02-25' } }, clock).edd).toBe(
    '2027-02-25',
  );
});
