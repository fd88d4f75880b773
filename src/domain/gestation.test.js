import { getGaCategory, getGaDays, getGaDaysAt, getTrimester } from './gestation';

test.each([
  ['2027-01-09', 0],
  ['2027-01-03', 6],
])('an LMP of %s gives day %i on 2027-01-09', (lmp, expected) => {
  expect(getGaDays({ lmp }, '2027-01-09')).toBe(expected);
});

test("a session's gestational age follows its own local date", () => {
  expect(getGaDaysAt({ lmp: '2026-03-21' }, '2026-12-03T18:00:00.000Z', 'Asia/Jakarta')).toBe(258);
});

test.each([
  [0, 'preterm'],
  [258, 'preterm'],
  [259, 'term'],
  [293, 'term'],
  [294, 'serotinus'],
  [null, null],
])('day %s has the category %s', (gaDays, expected) => {
  expect(getGaCategory(gaDays)).toBe(expected);
});

test.each([
  [90, 1],
  [91, 2],
  [174, 2],
  [175, 3],
  [null, null],
])('day %s is in trimester %s', (gaDays, expected) => {
  expect(getTrimester(gaDays)).toBe(expected);
});
