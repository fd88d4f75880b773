// A calendar date is a 'YYYY-MM-DD' string. It has no time zone and compares as text.
import { formatInTimeZone } from 'date-fns-tz';

/** Returns the calendar date of `instant` (a Date or an ISO string) in `timeZone`. */
export function toCalendarDate(instant, timeZone) {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}
