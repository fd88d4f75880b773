// A `date` parameter is a Date, an ISO instant or a calendar date. Instants show in local time.
import { format, formatDistanceStrict, isSameDay, parseISO } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { id } from 'date-fns/locale/id';

import { getLanguage, t } from './index';

const DATE_LOCALES = { en: enGB, id };

export function formatDatePattern(date, pattern) {
  // parseISO reads a calendar date as local midnight; `new Date` would read it as UTC.
  const localDate = typeof date === 'string' ? parseISO(date) : date;
  return format(localDate, pattern, { locale: DATE_LOCALES[getLanguage()] });
}

/** "9 Jan 2027" */
export function formatDate(date) {
  return formatDatePattern(date, 'd MMM yyyy');
}

/** "9 Jan" */
export function formatShortDate(date) {
  return formatDatePattern(date, 'd MMM');
}

/** "9 Januari 2027" */
export function formatLongDate(date) {
  return formatDatePattern(date, 'd MMMM yyyy');
}

/** "09.05" in Indonesian, "09:05" in English. */
export function formatTime(instant) {
  return formatDatePattern(instant, 'p');
}

/** "9 Jan 2027 · 09.05", prefixed with "Hari ini" when `now` is given and on the same day. */
export function formatDateTime(instant, now) {
  const text = joinParts(formatDate(instant), formatTime(instant));
  return now && isSameDay(instant, now) ? `${t('common.today')}, ${text}` : text;
}

/** Uses the language's decimal separator and no thousands separator. */
export function formatNumber(value, maximumFractionDigits = 2) {
  const text = String(Number(value.toFixed(maximumFractionDigits)));
  return getLanguage() === 'id' ? text.replace('.', ',') : text;
}

/** "32 mgg 4 hr" in Indonesian, "32w4d" in English. */
export function formatGestationalAge(gaDays) {
  if (gaDays == null) return t('common.gestationalAgeUnknown');
  return t('common.gestationalAge', { weeks: Math.floor(gaDays / 7), days: gaDays % 7 });
}

/** Shows an Indonesian E.164 number as "0812-3456-7890" and any other text unchanged. */
export function formatPhoneNumber(phoneNumber) {
  return phoneNumber.replace(/^\+62(\d{3})(\d{4})(\d+)$/, '0$1-$2-$3');
}

/** Joins the non-empty parts with " · ". */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** "42 detik", "15 menit". It rounds up, so a retry after that time is accepted. */
function formatWaitTime(seconds) {
  const options = { locale: DATE_LOCALES[getLanguage()], roundingMethod: 'ceil' };
  return formatDistanceStrict(seconds * 1000, 0, options);
}

/** Returns the user's message for an error with a `code`, such as an ApiError or a field error. */
export function formatError(error, fallbackKey = 'errors.unexpected') {
  const waitTime = error.retryAfterSec && formatWaitTime(error.retryAfterSec);
  return t(`errors.${error.code}`, { waitTime, ...error.parameters, defaultValue: t(fallbackKey) });
}
