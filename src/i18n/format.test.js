import { formatDate, formatError, formatGestationalAge, formatNumber, formatTime } from './format';
import { setLanguage } from './index';

test.each([
  ['en', 290, '41w3d'],
  ['en', 6, '0w6d'],
  ['en', null, 'GA unknown'],
  ['id', 228, '32 mgg 4 hr'],
])('in %s, gestational age %s is "%s"', (language, gaDays, expected) => {
  setLanguage(language);

  expect(formatGestationalAge(gaDays)).toBe(expected);
});

test.each([
  ['id', '23,5'],
  ['en', '23.5'],
])('in %s, 23.5 is "%s"', (language, expected) => {
  setLanguage(language);

  expect(formatNumber(23.5)).toBe(expected);
});

test('a calendar date keeps its day', () => {
  setLanguage('id');

  expect(formatDate('2026-12-25')).toBe('25 Des 2026');
});

test('an Indonesian time is local and uses a dot', () => {
  setLanguage('id');

  expect(formatTime('2027-01-09T02:05:00.000Z')).toBe('09.05');
});

test('an unknown error code gets the general message', () => {
  setLanguage('en');

  expect(formatError({ code: 'no_such_code' })).toBe('Something went wrong. Try again.');
});
