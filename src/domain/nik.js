// Digits 7-12 of a NIK are the birth date as DDMMYY, with 40 added to a woman's day.
import { isExists } from 'date-fns';

const FEMALE_DAY_OFFSET = 40;

/** Returns the birth date in `nik`, in the century that is not after `today`, or null if invalid. */
export function getBirthDateFromNik(nik, today) {
  if (!/^\d{16}$/.test(nik)) return null;
  const encodedDay = Number(nik.slice(6, 8));
  const day = encodedDay > FEMALE_DAY_OFFSET ? encodedDay - FEMALE_DAY_OFFSET : encodedDay;
  const month = nik.slice(8, 10);
  const dateInCentury = `${nik.slice(10, 12)}-${month}-${String(day).padStart(2, '0')}`;
  const date = `20${dateInCentury}` <= today ? `20${dateInCentury}` : `19${dateInCentury}`;
  return isExists(Number(date.slice(0, 4)), Number(month) - 1, day) ? date : null;
}
