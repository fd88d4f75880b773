import { create } from 'zustand';

import { t } from '../i18n';
import { getPlatform } from '../services/platform';
import { useAuthStore } from './authStore';

export const LOCK_TIMEOUT_MS = 60_000;
/**
 * The setting belongs to the phone, like the biometrics and the PIN that it uses. It is in the
 * secure store with the tokens, which iOS keeps when the app is reinstalled.
 */
const ENABLED_KEY = 'purnama.isAppLockEnabled';
const UNLOCKED_STATE = { isLocked: false, backgroundedAt: null };

/** `backgroundedAt` is the time in milliseconds at which the app left the foreground, else null. */
export const useAppLockStore = create(() => ({ isEnabled: false, ...UNLOCKED_STATE }));

/** True in the background too, so that no record is drawn on return before the lock applies. */
export const selectIsCovered = ({ isEnabled, isLocked, backgroundedAt }) =>
  isEnabled && (isLocked || backgroundedAt !== null);

export const selectIsAppVisible = (state) =>
  state.backgroundedAt === null && !selectIsCovered(state);

let unsubscribeFromAppState = null;

function handleAppStateChange(isForeground) {
  const { isLocked, backgroundedAt } = useAppLockStore.getState();
  if (!isForeground) {
    useAppLockStore.setState({ backgroundedAt: Date.now() });
  } else if (backgroundedAt !== null) {
    const elapsedMs = Date.now() - backgroundedAt;
    // A negative duration means that the clock was set back.
    const hasTimedOut = elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS;
    useAppLockStore.setState({ isLocked: isLocked || hasTimedOut, backgroundedAt: null });
  }
}

/** Runs at the app's start, before the sign-in is restored, and locks the app if enabled. */
export async function restoreAppLock() {
  const { appState, secureStore } = getPlatform();
  const isEnabled = (await secureStore.getItem(ENABLED_KEY)) === 'true';
  useAppLockStore.setState({ isEnabled, isLocked: isEnabled, backgroundedAt: null });
  unsubscribeFromAppState?.();
  unsubscribeFromAppState = appState.subscribe(handleAppStateChange);
}

export const checkHasScreenLock = () => getPlatform().localAuthentication.checkHasScreenLock();

const authenticateUser = () =>
  getPlatform().localAuthentication.authenticateUser(t('accounts.appLock.prompt'));

/** Enabling takes effect only after a successful authentication, which proves that unlocking works. */
export async function setAppLockEnabled(isEnabled) {
  if (isEnabled && !(await authenticateUser())) return;
  await getPlatform().secureStore.setItem(ENABLED_KEY, String(isEnabled));
  useAppLockStore.setState({ isEnabled, ...UNLOCKED_STATE });
}

/** Resolves to whether the app was unlocked. */
export async function unlockApp() {
  // Without a screen lock no prompt can succeed, and removing it required the phone's PIN.
  const canUnlock = !(await checkHasScreenLock()) || (await authenticateUser());
  if (canUnlock) useAppLockStore.setState(UNLOCKED_STATE);
  return canUnlock;
}

// A sign-in with a password or a code authenticates the user as well.
useAuthStore.subscribe(({ status }, previousState) => {
  if (status === 'signedIn' && previousState.status === 'signedOut') {
    useAppLockStore.setState({ isLocked: false });
  }
});
