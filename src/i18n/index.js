import { I18n } from 'i18n-js';
import { create } from 'zustand';

import * as en from './en';
import * as id from './id';

export const LANGUAGE_NAMES = { id: 'Bahasa Indonesia', en: 'English' };

/** Each feature's `errors` are merged, so that any error code translates as `errors.<code>`. */
function buildTranslations(features) {
  const errors = Object.assign({}, ...Object.values(features).map((feature) => feature.errors));
  return { ...features, errors };
}

const i18n = new I18n({ en: buildTranslations(en), id: buildTranslations(id) });
const useLanguageStore = create(() => ({ language: 'id' }));

export function getLanguage() {
  return useLanguageStore.getState().language;
}

/** Selects English for the language code 'en' and Indonesian for any other. */
export function setLanguage(languageCode) {
  useLanguageStore.setState({ language: languageCode === 'en' ? 'en' : 'id' });
}

export function useLanguage() {
  return useLanguageStore((state) => state.language);
}

export function t(key, parameters) {
  return i18n.t(key, { locale: getLanguage(), ...parameters });
}
