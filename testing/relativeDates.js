import { addDays, format, startOfMinute, subMinutes } from 'date-fns';

/** Returns the local calendar date `dayOffset` days from today. */
export function getRelativeDate(dayOffset) {
  return format(addDays(new Date(), dayOffset), 'yyyy-MM-dd');
}

/** Returns the instant of the local `time` on that date. Browser tests start at 10:00 to 11:00. */
export function getRelativeInstant(dayOffset, time = '09:00') {
  return new Date(`${getRelativeDate(dayOffset)}T${time}`).toISOString();
}

/** Returns a whole minute, as a time picker does. */
export function getInstantMinutesAgo(minuteCount) {
  return subMinutes(startOfMinute(new Date()), minuteCount).toISOString();
}

export const getInstantHoursAgo = (hourCount) => getInstantMinutesAgo(hourCount * 60);
