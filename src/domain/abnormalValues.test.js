import { appendAbnormalValues } from './abnormalValues';

test.each([
  ['bpSys', 89, 90],
  ['temperatureC', 38, 37.9],
  ['bloodLossMl', 500, 499],
  ['oedema', true, false],
  ['uterineTone', 'soft', 'firm'],
  ['lochia', 'purulenta', 'rubra'],
  ['involution', 'subinvolution', 'normal'],
])('%s %s is abnormal and %s is not', (field, abnormalValue, normalValue) => {
  expect(appendAbnormalValues([], { [field]: abnormalValue })).toMatchObject([{ fields: [field] }]);
  expect(appendAbnormalValues([], { [field]: normalValue })).toEqual([]);
});

test('an empty value is not abnormal', () => {
  expect(appendAbnormalValues([], { bpSys: null })).toEqual([]);
});

test('a value that a risk covers adds no finding', () => {
  const findings = [{ kind: 'risk', code: 'postnatal_fever', fields: ['temperatureC'] }];

  expect(appendAbnormalValues(findings, { temperatureC: 39 })).toEqual(findings);
});
