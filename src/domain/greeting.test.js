import { buildClock, buildInstant } from '../../testing/recordBuilders';
import { getDayPeriod, getShortName } from './greeting';

test.each([
  ['02:59', 'evening'],
  ['10:59', 'morning'],
  ['11:00', 'midday'],
  ['15:00', 'afternoon'],
  ['18:00', 'evening'],
])('the day period at %s is %s', (time, expectedPeriod) => {
  expect(getDayPeriod(buildClock(buildInstant(time)))).toBe(expectedPeriod);
});

test.each([
  ['Bdn. Hj. Ayu Lestari, S.Keb', 'Ayu'],
  ['Bidan Ayu', 'Ayu'],
  ['Ni Luh Sari', 'Ni Luh'],
  ['Nurhayati', 'Nurhayati'],
])('the short name of "%s" is "%s"', (fullName, expectedName) => {
  expect(getShortName(fullName)).toBe(expectedName);
});
