import { getExpectedLochia, getKfCode, getKfWindows } from './postnatal';

test.each([
  [2, 'KF1'],
  [3, 'KF2'],
  [7, 'KF2'],
  [8, 'KF3'],
  [28, 'KF3'],
  [29, 'KF4'],
  [43, 'KF4'],
])('postnatal day %i preselects %s', (day, expected) => {
  expect(getKfCode(day)).toBe(expected);
});

test.each([
  [3, 'rubra'],
  [4, 'sanguinolenta'],
  [7, 'sanguinolenta'],
  [8, 'serosa'],
  [14, 'serosa'],
  [15, 'alba'],
])('postnatal day %i expects lochia %s', (day, expected) => {
  expect(getExpectedLochia(day)).toBe(expected);
});

test('the KF4 window runs from day 29 to day 42', () => {
  expect(getKfWindows('2027-01-01')[3]).toEqual({
    code: 'KF4',
    startsOn: '2027-01-30',
    endsOn: '2027-02-12',
  });
});
