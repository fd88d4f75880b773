import {
  buildClock,
  buildEpisode,
  buildManualRisk,
  buildSession,
} from '../../testing/recordBuilders';
import openApi from '../../server/openapi.json';
import { ALERT_RULES } from '../domain/alertRules';
import { assessPregnancy } from '../domain/assessPregnancy';
import { RISK_FACTORS } from '../domain/riskCatalogue';
import {
  describeFinding,
  formatAlerts,
  formatFieldValue,
  formatPrompt,
  formatRiskChip,
  formatRiskTrigger,
  formatSuggestion,
} from './clinicalText';
import { clinical } from './id/clinical';
import { setLanguage } from './index';

function assessFields(fields, overrides) {
  const episode = buildEpisode({ sessions: [buildSession({ fields })], ...overrides });
  return assessPregnancy({ ...episode, ...buildClock() });
}

function listEnumValues(schema) {
  return (
    schema.enum ?? (schema.anyOf ?? (schema.items ? [schema.items] : [])).flatMap(listEnumValues)
  );
}

const contentFields = Object.entries(openApi.components.schemas)
  .filter(([name]) => /(Content|Fields|LabourObservation|Newborn|PregnancyOutcome)\b/.test(name))
  .flatMap(([, schema]) => Object.entries(schema.properties ?? {}))
  .filter(([name]) => name !== 'id');

beforeEach(() => setLanguage('id'));

test('every field of the content schemas has a label', () => {
  const names = contentFields.map(([name]) => name);

  expect(names).toContain('hbGdl');
  expect(names.filter((name) => !clinical.fields[name])).toEqual([]);
});

test('every enum value of the content schemas has an option text', () => {
  const missingValues = contentFields.flatMap(([name, schema]) =>
    listEnumValues(schema).filter((value) => !clinical.options[name]?.[value]),
  );

  expect(missingValues).toEqual([]);
});

test.each([
  ['factors', RISK_FACTORS],
  ['alerts', ALERT_RULES],
])('all %s have a name', (key, rules) => {
  expect(Object.keys(clinical[key]).sort()).toEqual(rules.map(({ code }) => code).sort());
});

test.each([
  ['hbGdl', 10.2, '10,2 g/dL'],
  ['fhrBpm', 144, '144/menit'],
  ['bloodLossMl', 0, '0 ml'],
  ['hbGdl', null, '–'],
  ['proteinuria', '+2', '+2'],
  ['presentation', 'breech', 'Sungsang'],
  ['oedema', false, 'Tidak ada'],
  ['isSeenByDoctor', true, 'Ya'],
  ['dangerSigns', [], 'Tidak ada'],
  ['dangerSigns', ['bleeding', 'convulsions'], 'Perdarahan, Kejang'],
  ['eddOverride', '2027-02-25', '25 Feb 2027'],
  ['notes', 'kontrol %{besok}.', 'kontrol %{besok}.'],
  ['newborns', [{ status: 'live', weightG: 3200 }], 'Status Lahir hidup · BB 3200 g'],
])('%s of %j is formatted as %s', (name, value, expected) => {
  expect(formatFieldValue(name, value)).toBe(expected);
});

test('a chip names an auto factor with its value', () => {
  const { risks } = assessFields(
    { bpSys: 150, bpDia: 95, hbGdl: 10.2 },
    { patient: { dob: '1988-05-10' }, pregnancy: { hasPreviousCaesarean: true } },
  );

  expect(risks.map(formatRiskChip)).toEqual([
    'Bekas SC',
    'Hipertensi 150/95',
    'Usia 38',
    'Anemia Hb 10,2',
  ]);
});

test('a chip masks a sensitive factor', () => {
  const { risks } = assessFields({}, { manualRisks: [buildManualRisk({ code: 'hiv' })] });

  expect(formatRiskChip(risks[0])).toBe('Faktor rahasia');
});

test('a sensitive suggestion names neither the factor nor the result', () => {
  const suggestion = {
    code: 'hiv',
    isSensitive: true,
    trigger: { field: 'hivResult', value: 'reactive' },
  };

  expect(formatSuggestion(suggestion)).toBe('Ada hasil skrining yang perlu ditinjau');
});

test('a trigger has its label and unit', () => {
  expect(formatRiskTrigger(assessFields({ bpSys: 150, bpDia: 95 }).risks[0])).toBe(
    'TD 150/95 mmHg',
  );
});

test.each([
  [{ bpSys: 170, bpDia: 110 }, 'Hipertensi berat: TD 170/110 mmHg'],
  [{ dangerSigns: ['convulsions'] }, 'Tanda bahaya: Kejang'],
  [{ isFhrNotHeard: true }, 'DJJ tidak terdengar'],
])('the alert of %j reads %s', (fields, expected) => {
  expect(formatAlerts(assessFields(fields).alerts)[0]).toBe(expected);
});

test('a live finding has a title and advice', () => {
  expect(describeFinding({ kind: 'risk', code: 'hypertension' })).toEqual({
    title: 'Hipertensi',
    advice: 'Periksa protein urine.',
  });
});

test.each([
  [1, '1 day past the EDD.'],
  [3, '3 days past the EDD.'],
])('the English prompt for a count of %i reads %s', (dayCount, expected) => {
  setLanguage('en');

  expect(formatPrompt({ code: 'past_edd', dayCount })).toBe(expected);
});

test('a reading that raises two alerts is shown once', () => {
  setLanguage('id');
  const { alerts } = assessFields({ bpSys: 170, bpDia: 112, proteinuria: '+2' });

  expect(formatAlerts(alerts)).toEqual([
    'Hipertensi berat: TD 170/112 mmHg',
    'Hipertensi dengan protein urine',
  ]);
});
