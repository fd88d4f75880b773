import { parseEmail, parseNumber, parsePhoneNumber, removeSeparators } from './parsing';

test.each([
  ['23,5', 23.5],
  ['23.5', 23.5],
  [' 10,9 ', 10.9],
  ['63,', 63],
  ['0', 0],
  ['', null],
])('parseNumber reads "%s" as %s', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each([
  ['3.200', 3200],
  ['3,200', 3200],
  ['3 200', 3200],
  ['3,2', 3.2],
  ['0,500', 0.5],
])('in an integer field, parseNumber reads "%s" as %s', (text, expected) => {
  expect(parseNumber(text, { isInteger: true })).toBe(expected);
});

test("parseNumber ignores the field's unit", () => {
  expect(parseNumber('63,4 Kg', { unit: 'kg' })).toBe(63.4);
});

test.each(['120/80', '1.2.3', '1e3', '-5', 'abc'])('parseNumber returns "%s" unchanged', (text) => {
  expect(parseNumber(text)).toBe(text);
});

test('removeSeparators reads a NIK with spaces and dots', () => {
  expect(removeSeparators('32.01.01 450599-0001 ')).toBe('3201014505990001');
});

test.each([
  '0812-3456-7890',
  '+62 812 3456 7890',
  '6281234567890',
  '81234567890',
  '(+62) 0812.3456.7890',
  '\u202a+62 812\u20113456\u20117890\u202c',
])('parsePhoneNumber reads "%s" as E.164', (text) => {
  expect(parsePhoneNumber(text)).toBe('+6281234567890');
});

test('parsePhoneNumber returns a number that is too short unchanged', () => {
  expect(parsePhoneNumber('0812-34')).toBe('0812-34');
});

test('parseEmail removes spaces and letter case', () => {
  expect(parseEmail('Ayu@Example.COM ')).toBe('ayu@example.com');
});
