import { getBirthDateFromNik } from './nik';

test.each([
  ['3201015005990001', '1999-05-10'],
  ['3201014101050001', '2005-01-01'],
  ['3201011005990001', '1999-05-10'],
  ['3201017002990001', null],
  ['3201015013990001', null],
  ['320101500599', null],
])('the birth date in NIK %s is %s', (nik, expected) => {
  expect(getBirthDateFromNik(nik, '2027-01-09')).toBe(expected);
});
