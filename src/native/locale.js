import { getCalendars, getLocales } from 'expo-localization';

export const locale = {
  getLanguageCode: () => getLocales()[0].languageCode,
  getTimeZone: () => getCalendars()[0].timeZone,
};
