import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { t } from '../i18n';

export const localAuthentication = {
  // `isEnrolledAsync` is false on a phone that has a PIN and no biometrics.
  checkHasScreenLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  /** Shows the system prompt, which falls back to the phone's PIN. Resolves to its success. */
  authenticateUser: async (promptMessage) =>
    (await authenticateAsync({ promptMessage, cancelLabel: t('common.cancel') })).success,
};
