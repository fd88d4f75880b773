import {
  addDays,
  countCompletedMonths,
  countCompletedYears,
  countDays,
  toCalendarDate,
  toInstant,
} from './calendarDates';

test.each([
  ['2027-01-08T16:59:59Z', 'Asia/Jakarta', '2027-01-08'],
  ['2027-01-08T17:00:00Z', 'Asia/Jakarta', '2027-01-09'],
  ['2027-01-08T16:00:00Z', 'Asia/Makassar', '2027-01-09'],
  ['2027-01-08T15:00:00Z', 'Asia/Jayapura', '2027-01-09'],
  ['2027-01-08T23:59:00Z', 'UTC', '2027-01-08'],
  ['2027-03-14T04:30:00Z', 'America/New_York', '2027-03-13'],
  ['2027-03-15T04:30:00Z', 'America/New_York', '2027-03-15'],
])('%s in %s is on %s', (instant, timeZone, expected) => {
  expect(toCalendarDate(instant, timeZone)).toBe(expected);
});

test.each([
  ['2027-01-11', '07:00', 'Asia/Makassar', '2027-01-10T23:00:00.000Z'],
  ['2027-02-25', '00:00', 'Asia/Jayapura', '2027-02-24T15:00:00.000Z'],
  ['2027-03-14', '07:00', 'America/New_York', '2027-03-14T11:00:00.000Z'],
])('%s at %s in %s is %s', (date, time, timeZone, expected) => {
  expect(toInstant(date, time, timeZone)).toBe(expected);
});

test('adding days includes a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('the day count to an earlier date is negative', () => {
  expect(countDays('2027-01-02', '2026-12-31')).toBe(-2);
});

test.each([
  ['2026-06-01', 23],
  ['2026-06-02', 24],
])('from 2024-06-02 to %s there are %i completed months', (endDate, expected) => {
  expect(countCompletedMonths('2024-06-02', endDate)).toBe(expected);
});

test.each([
  ['2027-02-27', 26],
  ['2027-02-28', 27],
])('on %s a woman born on 29 February 2000 is %i', (date, expected) => {
  expect(countCompletedYears('2000-02-29', date)).toBe(expected);
});
