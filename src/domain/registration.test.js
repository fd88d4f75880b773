import { buildClock, buildEpisode, buildManualRisk } from '../../testing/recordBuilders';
import {
  isIdentityDifferent,
  buildFirstPregnancyValues,
  buildNextPregnancyValues,
  canStartNextPregnancy,
  mergeTypedValues,
} from './registration';

const clock = buildClock();
const outcome = { type: 'live_birth', date: '2026-01-15', deliveryMode: 'caesarean' };
const previousEpisode = buildEpisode({
  pregnancy: { lmp: '2025-04-10', outcome },
  manualRisks: [buildManualRisk({ code: 'diabetes' })],
});

function mergeValues(typedValues) {
  const formValues = { ...buildFirstPregnancyValues({}, clock), ...typedValues };
  return mergeTypedValues(buildNextPregnancyValues(previousEpisode, clock), formValues);
}

test('typed values replace the prefill, and empty fields keep it', () => {
  expect(mergeValues({ lmp: '2026-11-01', para: 0 })).toMatchObject({
    lmp: '2026-11-01',
    para: 0,
    gravida: 3,
    heightCm: 156,
  });
});

test('a typed name does not rename the known patient', () => {
  expect(mergeValues({ name: 'siti' }).name).toBe('Siti Rahmawati');
});

test('unchecked history does not remove the known history', () => {
  expect(mergeValues({ riskCodes: ['heart_disease'] })).toMatchObject({
    hasPreviousCaesarean: true,
    riskCodes: ['diabetes', 'heart_disease'],
  });
});

test.each([
  ['an ongoing pregnancy', false, {}],
  ['a birth', true, { pregnancy: { outcome } }],
  ['a transfer', true, { pregnancy: { closedOn: '2026-09-01', closureReason: 'transferred_out' } }],
  [
    'a maternal death',
    false,
    { pregnancy: { closedOn: '2026-09-01', closureReason: 'maternal_death' } },
  ],
  ['archiving', false, { patient: { archived: true }, pregnancy: { outcome } }],
])('after %s, canStartNextPregnancy is %s', (_, isExpected, overrides) => {
  expect(canStartNextPregnancy(buildEpisode(overrides))).toBe(isExpected);
});

test.each([
  [{ name: null, dob: null }, false],
  [{ name: 'SITI  rahmawati', dob: '1999-05-10' }, false],
  [{ name: 'Siti Aminah', dob: '1999-05-10' }, true],
  [{ name: 'Siti Rahmawati', dob: '1989-05-10' }, true],
])('for the typed %j, isIdentityDifferent is %s', (typedValues, isExpected) => {
  expect(isIdentityDifferent(previousEpisode.patient, typedValues)).toBe(isExpected);
});
