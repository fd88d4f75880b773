import { create } from 'zustand';

import { planReminders } from '../domain/reminders';
import { createMutex } from '../services/createMutex';
import { getPlatform } from '../services/platform';
import {
  invalidateScheduledReminders,
  registerReminderChannel,
  removeReminders,
  replaceReminders,
} from '../services/reminders/reminderNotifications';
import {
  readPermission,
  readRemindersEnabled,
  requestPermission,
  storeRemindersEnabled,
} from '../services/reminders/reminderPreferences';
import { useAuthStore } from './authStore';
import { readClock } from './clockStore';
import { useRecordsStore } from './recordsStore';

/** `permission` is 'undetermined', 'granted' or 'denied'. `hasFailed` describes the last update. */
export const useRemindersStore = create(() => ({
  isEnabled: true,
  permission: 'undetermined',
  hasFailed: false,
}));

const runExclusive = createMutex();
let queuedUpdate = null;

const getUserId = () => useAuthStore.getState().account?.user.id;

function runTask(task) {
  return runExclusive(task).then(
    () => useRemindersStore.setState({ hasFailed: false }),
    () => useRemindersStore.setState({ hasFailed: true }),
  );
}

async function applyReminders() {
  queuedUpdate = null;
  const userId = getUserId();
  if (!userId) return;
  const isEnabled = await readRemindersEnabled(userId);
  let permission = await readPermission();
  const { isLoaded, currentEpisodes } = useRecordsStore.getState();
  if (!isLoaded) return;

  const reminders = isEnabled ? planReminders(currentEpisodes, userId, readClock()) : [];
  if (reminders.length > 0 && permission === 'undetermined') {
    await registerReminderChannel();
    permission = await requestPermission();
  }
  useRemindersStore.setState({ isEnabled, permission });
  await replaceReminders(permission === 'granted' ? reminders : []);
}

/** Schedules the reminders for the current records. Calls made before it starts share one run. */
export function updateReminders() {
  queuedUpdate ??= runTask(applyReminders);
  return queuedUpdate;
}

/** Rejects when the setting cannot be stored. */
export async function setRemindersEnabled(isEnabled) {
  await storeRemindersEnabled(getUserId(), isEnabled);
  useRemindersStore.setState({ isEnabled });
  await updateReminders();
}

/**
 * Updates the reminders now, after each change of the records, and on foreground, when the
 * permission or the time zone may have changed. Returns the function that unsubscribes.
 */
export function watchReminders() {
  // Android drops an app's alarms when it is force-stopped.
  invalidateScheduledReminders();
  updateReminders();
  const unsubscribeFunctions = [
    useRecordsStore.subscribe(updateReminders),
    getPlatform().appState.subscribe((isForeground) => isForeground && updateReminders()),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

// Sign-out is not tied to a component: a sign-in can end before the navigator mounts, and Android
// unmounts the navigator when the app is closed, which must keep the reminders.
useAuthStore.subscribe(({ account }, previous) => {
  if (previous.account?.user.role !== 'midwife' || account?.user.role === 'midwife') return;
  runTask(removeReminders);
});
