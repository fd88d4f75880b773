import { toLocalTime } from './calendarDates';
import { listNameWords } from './names';

/** Returns the period of the Indonesian greetings pagi, siang, sore and malam. */
export function getDayPeriod({ now, timeZone }) {
  const time = toLocalTime(now, timeZone);
  if (time < '03:00' || time >= '18:00') return 'evening';
  if (time < '11:00') return 'morning';
  return time < '15:00' ? 'midday' : 'afternoon';
}

/** Returns the first name, with the next word after an initial or a particle such as "Ni". */
export function getShortName(fullName) {
  const words = listNameWords(fullName);
  return words.slice(0, words[0].length <= 2 ? 2 : 1).join(' ');
}
