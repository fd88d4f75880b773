import { getLanguage, setLanguage } from '../i18n';
import { createMutex } from '../services/createMutex';
import { getPlatform } from '../services/platform';
import { updateProfile } from './accountActions';
import { useAuthStore } from './authStore';

const LANGUAGE_KEY = 'purnama/settings/language';

const runExclusive = createMutex();

/** Applies the language that was chosen on this phone, if any. */
export async function restoreLanguage() {
  const language = await getPlatform().keyValueStore.getItem(LANGUAGE_KEY);
  if (language) setLanguage(language);
}

/** Applies `language` at once. Rejects when it cannot be stored. */
export function saveLanguage(language) {
  setLanguage(language);
  return getPlatform().keyValueStore.setItem(LANGUAGE_KEY, language);
}

/** Sets the account's language, which the server uses for SMS and mail, to the app's. */
export function uploadLanguage() {
  // Exclusive, so that a second change is compared with the result of the first.
  return runExclusive(async () => {
    const language = getLanguage();
    const { account } = useAuthStore.getState();
    if (account && account.user.language !== language) await updateProfile({ language });
  });
}
