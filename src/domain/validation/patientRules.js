import { countCompletedYears, toCalendarDate } from '../calendarDates';
import { getBirthDateFromNik } from '../nik';
import { collectErrors } from './ruleErrors';

const MIN_AGE_YEARS = 10;
const MAX_AGE_YEARS = 60;

/** Returns the `[{ field, code }]` of a patient's content. `episode` is absent for a new patient. */
export function findPatientErrors({ dob }, { episode, now, timeZone }) {
  // A stored birth date stays valid as she ages.
  if (!dob || dob === episode?.patient.dob) return [];
  const today = toCalendarDate(now, timeZone);
  if (dob > today) return [{ field: 'dob', code: 'future_date' }];
  const ageYears = countCompletedYears(dob, today);
  return collectErrors([
    ['dob', 'age_out_of_range', ageYears < MIN_AGE_YEARS || ageYears > MAX_AGE_YEARS],
  ]);
}

/** Returns the non-blocking `[{ field, code }]`: a complete `nik` that disagrees with `dob`. */
export function findPatientWarnings({ nik, dob }) {
  const isMismatch = dob && nik?.length === 16 && getBirthDateFromNik(nik, dob) !== dob;
  return collectErrors([['nik', 'nik_birth_date_mismatch', isMismatch]]);
}
