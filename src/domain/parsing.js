// Reads typed text. Text that cannot be read is returned unchanged, so validation can name it.

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., ]\d{3})+$/;
const E164_PATTERN = /^\+(628\d{8,11}|62[2-79]\d{7,10}|(?!62)[1-9]\d{7,14})$/;

/**
 * Reads "23,5" and "23.5" as 23.5. With `isInteger`, "3.200" and "3,200" are 3200.
 * A trailing `unit` is ignored. Empty text is null.
 */
export function parseNumber(text, { isInteger = false, unit = '' } = {}) {
  const digits = text.toLowerCase().replace(unit.toLowerCase(), '').trim();
  if (text.trim() === '') return null;
  if (isInteger && GROUPED_INTEGER_PATTERN.test(digits)) return Number(digits.replace(/\D/g, ''));
  return DECIMAL_PATTERN.test(digits) ? Number(digits.replace(',', '.')) : text;
}

/** Removes the separators of a NIK, STR, phone number or code, and pasted direction marks. */
export function removeSeparators(text) {
  return text.replace(/[\s.,/()\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '');
}

/** Reads "0812-…", "812…", "62812…" and "+62 0812…" as E.164. */
export function parsePhoneNumber(text) {
  const phoneNumber = removeSeparators(text).replace(/^(\+?620?|0|(?=8))/, '+62');
  return isPhoneNumber(phoneNumber) ? phoneNumber : text;
}

export function isPhoneNumber(text) {
  return E164_PATTERN.test(text);
}

export function parseEmail(text) {
  return text.trim().toLowerCase();
}
