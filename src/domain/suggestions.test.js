import {
  buildClock,
  buildEpisode,
  buildInstant,
  buildLabour,
  buildManualRisk,
  buildSession,
} from '../../testing/recordBuilders';
import { listSuggestions } from './suggestions';

function listCodes({ fields = {}, ...overrides }) {
  const episode = buildEpisode({
    patient: { heightCm: 150 },
    sessions: [buildSession({ fields })],
    ...overrides,
  });
  return listSuggestions(episode, buildClock()).map(({ code }) => code);
}

test.each([
  [{ abortus: 1 }, ['previous_pregnancy_loss']],
  [{ abortus: 0 }, []],
  [{ prePregnancyWeightKg: 67.5 }, ['obesity']],
  [{ prePregnancyWeightKg: 67.4 }, []],
  [{ lastBirthDate: '2016-06-01' }, ['long_birth_interval']],
  [{ lastBirthDate: '2016-06-02' }, []],
])('a pregnancy with %j suggests %j', (pregnancy, expected) => {
  expect(listCodes({ pregnancy })).toEqual(expected);
});

test.each([
  [90, '2026-10-11', ['obesity']],
  [91, '2026-10-10', []],
])('a first weight with a BMI of 30 on day %i (LMP %s) suggests %j', (_, lmp, expected) => {
  expect(listCodes({ fields: { weightKg: 67.5 }, pregnancy: { lmp } })).toEqual(expected);
});

test.each([
  [{ fhrBpm: 140, secondFetusFhrBpm: 140 }, ['multiple_pregnancy']],
  [{ fhrBpm: 140 }, []],
  [{ hivResult: 'reactive' }, ['hiv']],
  [{ syphilisResult: 'reactive' }, ['syphilis_or_other_sti']],
  [{ hbsagResult: 'reactive' }, ['hepatitis_b']],
  [{ hivResult: 'non_reactive', syphilisResult: 'non_reactive', hbsagResult: 'non_reactive' }, []],
])('a session with %j suggests %j', (fields, expected) => {
  expect(listCodes({ fields })).toEqual(expected);
});

test.each([
  ['breech', '36w0d', '2026-05-02', ['breech_presentation']],
  ['breech', '35w6d', '2026-05-03', []],
  ['transverse', '36w0d', '2026-05-02', ['transverse_lie']],
  ['transverse', '35w6d', '2026-05-03', []],
])('%s at %s (LMP %s) suggests %j', (presentation, _, lmp, expected) => {
  expect(listCodes({ fields: { presentation }, pregnancy: { lmp } })).toEqual(expected);
});

test.each([
  [{ '04:00': { presentation: 'breech' } }, ['breech_presentation']],
  [{ '04:00': { dilationCm: 4 }, '08:00': { dilationCm: 4 } }, ['prolonged_labour']],
  [{ '04:00': { dilationCm: 4 }, '07:59': { dilationCm: 4 } }, []],
])('a labour with %j suggests %j', (observations, expected) => {
  expect(listCodes({ sessions: [buildLabour(observations)] })).toEqual(expected);
});

test.each([
  ['accepted', { active: true }],
  ['dismissed', { active: false, isDismissed: true }],
])('a suggestion ends once it is %s', (_, record) => {
  const manualRisks = [buildManualRisk({ code: 'hiv', ...record })];

  expect(listCodes({ fields: { hivResult: 'reactive' }, manualRisks })).toEqual([]);
});

test('a finding after a dismissal suggests the factor again', () => {
  const manualRisks = [
    buildManualRisk({
      code: 'hiv',
      active: false,
      isDismissed: true,
      updatedAt: buildInstant('08:00'),
    }),
  ];

  expect(listCodes({ fields: { hivResult: 'reactive' }, manualRisks })).toEqual(['hiv']);
});
