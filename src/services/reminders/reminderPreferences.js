// These values hold no patient data and outlive a sign-out.
import { getPlatform } from '../platform';

const PERMISSION_REQUESTED_KEY = 'purnama/reminders/permissionRequested';

const getEnabledKey = (userId) => `purnama/reminders/enabled/${userId}`;

/** Reminders are on until the user switches them off. */
export async function readRemindersEnabled(userId) {
  return (await getPlatform().keyValueStore.getItem(getEnabledKey(userId))) !== 'false';
}

export function storeRemindersEnabled(userId, isEnabled) {
  return getPlatform().keyValueStore.setItem(getEnabledKey(userId), String(isEnabled));
}

/**
 * Returns 'granted', 'denied' or 'undetermined'. Android 13 reports the same values before the
 * first request and after one denial, so the request itself is recorded.
 */
export async function readPermission() {
  const { notifications, keyValueStore } = getPlatform();
  const { isGranted, canAskAgain } = await notifications.getPermission();
  if (isGranted) return 'granted';
  const wasRequested = await keyValueStore.getItem(PERMISSION_REQUESTED_KEY);
  return canAskAgain && !wasRequested ? 'undetermined' : 'denied';
}

/** Shows the system's dialog and returns 'granted' or 'denied'. */
export async function requestPermission() {
  const { notifications, keyValueStore } = getPlatform();
  const { isGranted } = await notifications.requestPermission();
  await keyValueStore.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return isGranted ? 'granted' : 'denied';
}
