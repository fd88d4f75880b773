import { useEffect } from 'react';

import { useLanguage } from '../i18n';
import { uploadLanguage } from '../store/languageSetting';
import { useIsOnline } from './useServerData';

/** Sends the app's language to the server. The next start or reconnect repeats a failed upload. */
export function useLanguageUpload() {
  const language = useLanguage();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) uploadLanguage().catch(() => {});
  }, [language, isOnline]);
}
