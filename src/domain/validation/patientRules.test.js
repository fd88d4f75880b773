import { buildClock } from '../../../testing/recordBuilders';
import { findPatientErrors, findPatientWarnings } from './patientRules';

test.each([
  ['2017-01-09', []],
  ['2017-01-10', ['age_out_of_range']],
  ['1966-01-10', []],
  ['1966-01-09', ['age_out_of_range']],
  ['2027-01-10', ['future_date']],
])('the birth date %s gives %j', (dob, codes) => {
  expect(findPatientErrors({ dob }, buildClock())).toEqual(
    codes.map((code) => ({ field: 'dob', code })),
  );
});

test.each([
  ['1999-05-10', []],
  ['1999-05-11', [{ field: 'nik', code: 'nik_birth_date_mismatch' }]],
])('a NIK of 10 May 1999 with the birth date %s warns %j', (dob, expected) => {
  expect(findPatientWarnings({ nik: '3201015005990001', dob })).toEqual(expected);
});
