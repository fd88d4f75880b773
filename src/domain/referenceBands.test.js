import { buildEpisode, buildManualRisk, buildSession } from '../../testing/recordBuilders';
import {
  compareWithBand,
  getFundalHeightBand,
  getWeightGainBand,
  isMultiplePregnancy,
} from './referenceBands';

test('the fundal height band at week 32 is 29.1 to 33.8 cm', () => {
  expect(getFundalHeightBand(32 * 7)).toEqual({ low: 29.1, high: 33.8 });
});

test.each([
  [null, false],
  [111, false],
  [112, true],
  [286, true],
  [287, false],
])('a fundal height band at gaDays %s exists: %s', (gaDays, expected) => {
  expect(getFundalHeightBand(gaDays) !== null).toBe(expected);
});

test.each([
  [18.4, 12.5, 18],
  [18.5, 11.5, 16],
  [24.9, 11.5, 16],
  [25, 7, 11.5],
  [29.9, 7, 11.5],
  [30, 5, 9],
])('the gain at week 40 with BMI %s is %s to %s kg', (bmi, low, high) => {
  expect(getWeightGainBand(bmi, 280)).toEqual({ low, high });
});

test.each([
  [0, 0, 0],
  [13, 0.5, 2],
  [26.5, 6, 9],
  [42, 11.5, 16],
])('the gain with a normal BMI at week %s is %s to %s kg', (week, low, high) => {
  expect(getWeightGainBand(22, week * 7)).toEqual({ low, high });
});

test('there is no gain band without a BMI', () => {
  expect(getWeightGainBand(null, 200)).toBeNull();
});

test.each([
  [29, 'below'],
  [29.1, 'within'],
  [33.8, 'within'],
  [33.9, 'above'],
])('%s is %s the band 29.1 to 33.8', (value, expected) => {
  expect(compareWithBand(value, { low: 29.1, high: 33.8 })).toBe(expected);
});

test.each([
  ['the factor', { manualRisks: [buildManualRisk({ code: 'multiple_pregnancy' })] }, true],
  ['a second FHR', { sessions: [buildSession({ fields: { secondFetusFhrBpm: 140 } })] }, true],
  ['two newborns', { pregnancy: { outcome: { newborns: [{}, {}] } } }, true],
  [
    'a voided second FHR',
    { sessions: [buildSession({ voided: true, fields: { secondFetusFhrBpm: 140 } })] },
    false,
  ],
])('%s decides whether the pregnancy is multiple', (_, records, expected) => {
  expect(isMultiplePregnancy(buildEpisode(records))).toBe(expected);
});
