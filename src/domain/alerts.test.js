import {
  buildClock,
  buildCtgConclusion,
  buildEpisode,
  buildInstant,
  buildLabour,
  buildManualRisk,
  buildReferral,
  buildSession,
} from '../../testing/recordBuilders';
import { assessPregnancy } from './assessPregnancy';
import { addDays } from './calendarDates';

const delivery = { deliveredAt: buildInstant('08:00'), placentaDeliveredAt: buildInstant('08:10') };

function listAlerts(sessions, { gaDays = 280, pregnancy, ...records } = {}) {
  const lmp = addDays('2027-01-09', -gaDays);
  const episode = buildEpisode({ pregnancy: { lmp, ...pregnancy }, sessions, ...records });
  return assessPregnancy({ ...episode, ...buildClock() }).alerts;
}

function listCodes(sessions, options) {
  return listAlerts(sessions, options).map(({ code }) => code);
}

describe.each([
  ['severe_hypertension', 'ANC', { bpSys: 160 }, { bpSys: 159 }],
  ['severe_hypertension', 'ANC', { bpSys: 150, bpDia: 110 }, { bpDia: 109 }],
  ['hypertension_with_proteinuria', 'ANC', { bpSys: 140, proteinuria: '+1' }, { bpSys: 139 }],
  [
    'hypertension_with_proteinuria',
    'INC',
    { bpSys: 140, proteinuria: '+1' },
    { proteinuria: 'trace' },
  ],
  ['shock', 'ANC', { bpSys: 89, pulseBpm: 110 }, { bpSys: 90 }],
  ['shock', 'INC', { bpSys: 89, pulseBpm: 110 }, { pulseBpm: 109 }],
  ['severe_anaemia', 'ANC', { hbGdl: 6.9 }, { hbGdl: 7 }],
  ['danger_signs', 'ANC', { dangerSigns: ['bleeding'] }, { dangerSigns: [] }],
  ['critical_fhr', 'ANC', { fhrBpm: 99 }, { fhrBpm: 100 }],
  ['critical_fhr', 'ANC', { fhrBpm: 181 }, { fhrBpm: 180 }],
  ['critical_fhr', 'INC', { secondFetusFhrBpm: 99 }, { secondFetusFhrBpm: 100 }],
  ['critical_fhr', 'INC', { secondFetusFhrBpm: 181 }, { secondFetusFhrBpm: 180 }],
  ['malpresentation', 'INC', { presentation: 'breech' }, { presentation: 'cephalic' }],
  ['malpresentation', 'INC', { presentation: 'transverse' }, { presentation: null }],
  ['labour_fever', 'INC', { temperatureC: 38 }, { temperatureC: 37.9 }],
  ['abnormal_liquor', 'INC', { membranes: 'meconium' }, { membranes: 'clear' }],
  ['abnormal_liquor', 'INC', { membranes: 'blood' }, { membranes: 'intact' }],
  ['haemorrhage', 'INC', { bloodLossMl: 500 }, { bloodLossMl: 499 }],
])('%s in %s', (code, type, abnormalValues, change) => {
  const toSession = (fields) =>
    type === 'INC' ? buildLabour({ '09:00': fields }) : buildSession({ fields });

  test(`is raised by ${JSON.stringify(abnormalValues)}`, () => {
    expect(listCodes([toSession(abnormalValues)])).toEqual([code]);
  });

  test(`is not raised with ${JSON.stringify(change)}`, () => {
    expect(listCodes([toSession({ ...abnormalValues, ...change })])).toEqual([]);
  });
});

test.each([
  [{ bpSys: 140, proteinuria: '+1' }, 139, []],
  [{ bpSys: 140, proteinuria: '+1' }, 140, ['hypertension_with_proteinuria']],
  [{ isFhrNotHeard: true }, 139, []],
  [{ isFhrNotHeard: true }, 140, ['fhr_not_heard']],
])('%j on day %i raises %j', (fields, gaDays, expected) => {
  expect(listCodes([buildSession({ fields })], { gaDays })).toEqual(expected);
});

test('an unknown gestational age does not suppress an alert', () => {
  const sessions = [buildSession({ fields: { isFhrNotHeard: true } })];

  expect(listCodes(sessions, { pregnancy: { lmp: null } })).toEqual(['fhr_not_heard']);
});

test.each([
  [{ dangerSigns: ['bleeding'] }, { weightKg: 60 }, ['danger_signs']],
  [{ dangerSigns: ['bleeding'] }, { dangerSigns: [] }, []],
  [{ isFhrNotHeard: true }, { isFhrNotHeard: false }, ['fhr_not_heard']],
  [{ isFhrNotHeard: true }, { fhrBpm: 140 }, []],
])('%j followed by %j leaves %j', (firstFields, secondFields, expected) => {
  const sessions = [
    buildSession({ date: buildInstant('08:00'), fields: firstFields }),
    buildSession({ fields: secondFields }),
  ];

  expect(listCodes(sessions)).toEqual(expected);
});

test.each([
  [258, ['labour_before_term']],
  [259, []],
])('labour on day %i raises %j', (gaDays, expected) => {
  expect(listCodes([buildLabour()], { gaDays })).toEqual(expected);
});

test.each([
  ['not_in_labour', []],
  ['referred', ['labour_before_term']],
])('a preterm admission that ended as %s leaves %j', (disposition, expected) => {
  expect(listCodes([buildLabour({}, { disposition })], { gaDays: 240 })).toEqual(expected);
});

test.each([
  [{ '03:00': { dilationCm: 4 }, '07:59': { dilationCm: 5 } }, []],
  [{ '03:00': { dilationCm: 4 }, '08:00': { dilationCm: 5 } }, ['action_line']],
  [{ '09:01': { dilationCm: 10 } }, []],
  [{ '09:00': { dilationCm: 10 } }, ['prolonged_second_stage']],
])('at 10:00 the observations %j raise %j', (observations, expected) => {
  expect(listCodes([buildLabour(observations)])).toEqual(expected);
});

test.each([
  ['02:01', []],
  ['02:00', ['prolonged_latent_phase']],
])('at 10:00 a latent phase since %s raises %j', (time, expected) => {
  expect(listCodes([{ ...buildLabour(), date: buildInstant(time) }])).toEqual(expected);
});

test.each([
  ['09:31', []],
  ['09:30', ['prolonged_third_stage']],
])('at 10:00 a birth at %s without a placenta raises %j', (time, expected) => {
  expect(listCodes([buildLabour({}, { deliveredAt: buildInstant(time) })])).toEqual(expected);
});

test('delivery ends the fetal and labour alerts but not the maternal ones', () => {
  const values = { bpSys: 170, fhrBpm: 90, membranes: 'meconium', dangerSigns: ['cord_prolapse'] };

  expect(listCodes([buildLabour({ '07:00': values }, delivery)])).toEqual(['severe_hypertension']);
});

test.each([
  ['a placenta time after the observation', { '08:05': { bloodLossMl: 600 } }, 100],
  ['a total amended in the birth record', { '08:15': { bloodLossMl: 200 } }, 600],
])('%s does not hide a blood loss of 600 ml', (_, observations, bloodLossMl) => {
  const labour = buildLabour(observations, { ...delivery, bloodLossMl });

  expect(listAlerts([labour])).toMatchObject([{ code: 'haemorrhage', value: 600 }]);
});

test('the first PNC ends the third-stage and blood-loss alerts', () => {
  const labour = buildLabour({}, { deliveredAt: buildInstant('05:00'), bloodLossMl: 700 });

  expect(listCodes([labour, buildSession({ type: 'PNC' })])).toEqual([]);
});

test.each([
  [true, ['severe_preeclampsia']],
  [false, []],
])('severe pre-eclampsia with active %s raises %j', (active, expected) => {
  const manualRisks = [buildManualRisk({ code: 'severe_preeclampsia_or_eclampsia', active })];

  expect(listCodes([], { manualRisks })).toEqual(expected);
});

test.each([
  [[{ conclusion: 'pathological' }], ['pathological_ctg']],
  [[{ conclusion: 'suspicious' }], []],
  [[{ conclusion: 'pathological', isWithdrawn: true }], []],
  [[{ recordedAt: buildInstant('08:30') }, { conclusion: 'pathological' }], []],
])('the CTG conclusions %j raise %j', (conclusions, expected) => {
  expect(listCodes([], { ctgConclusions: conclusions.map(buildCtgConclusion) })).toEqual(expected);
});

test.each([
  ['08:59', false],
  ['09:00', true],
])('a referral at %s sets isActedOn of a 09:00 finding to %s', (time, isActedOn) => {
  const session = buildSession({ fields: { hbGdl: 6 } });
  const referrals = [buildReferral({ referredAt: buildInstant(time) })];

  expect(listAlerts([session], { referrals })).toEqual([
    { code: 'severe_anaemia', field: 'hbGdl', value: 6, time: session.date, isActedOn },
  ]);
});

test('a closed pregnancy has no alerts', () => {
  const sessions = [buildSession({ fields: { hbGdl: 6 } })];

  expect(listCodes(sessions, { pregnancy: { closedOn: '2027-01-09' } })).toEqual([]);
});
