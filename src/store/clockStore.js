import { create } from 'zustand';

import { toCalendarDate } from '../domain/calendarDates';
import { getPlatform } from '../services/platform';

/** The phone's clock as of the last tick: `{ now, today, timeZone }`. */
export const useClockStore = create(() => ({ now: null, today: null, timeZone: null }));

/** Returns the phone's clock at this instant, for validation and timestamps. */
export function readClock() {
  const now = new Date();
  const timeZone = getPlatform().locale.getTimeZone();
  return { now, timeZone, today: toCalendarDate(now, timeZone) };
}

export function updateClock() {
  useClockStore.setState(readClock());
}
