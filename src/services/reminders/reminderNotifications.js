import { t } from '../../i18n';
import { formatDatePattern, formatTime } from '../../i18n/format';
import { getPlatform } from '../platform';
import { isEqual } from '../records/recordContent';

/** The notifications that the system holds, or null when they are unknown. */
let scheduledNotifications = null;

/** The text shows on the lock screen, so it names no patient and no type of visit. */
function buildNotification({ date, fireAt, visitCount, firstDueAt }) {
  return {
    fireAt,
    title: t('schedule.reminders.notificationTitle', { count: visitCount }),
    body: t('schedule.reminders.notificationBody', {
      date: formatDatePattern(date, 'EEEE, d MMMM'),
      time: formatTime(firstDueAt),
    }),
    data: { date },
  };
}

export function registerReminderChannel() {
  return getPlatform().notifications.registerChannel(t('schedule.reminders.title'));
}

/** Makes the next `replaceReminders` schedule every notification again. */
export function invalidateScheduledReminders() {
  scheduledNotifications = null;
}

/** Makes the system's scheduled notifications equal to `reminders`. Calls must not overlap. */
export async function replaceReminders(reminders) {
  const { notifications } = getPlatform();
  const expectedNotifications = reminders.map(buildNotification);
  if (isEqual(expectedNotifications, scheduledNotifications)) return;
  invalidateScheduledReminders();
  await notifications.cancelScheduledNotifications();
  if (reminders.length > 0) await registerReminderChannel();
  for (const notification of expectedNotifications) {
    await notifications.scheduleNotification(notification);
  }
  scheduledNotifications = expectedNotifications;
}

/** Removes the scheduled notifications and those in the notification tray. */
export async function removeReminders() {
  await replaceReminders([]);
  await getPlatform().notifications.dismissShownNotifications();
}
