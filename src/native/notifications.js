import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'visit-reminders';

// Without a handler, a notification that fires while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** On Android 13, `granted` ignores the app's notification switch and `status` does not. */
function toPermission({ status, canAskAgain }) {
  return { isGranted: status === 'granted', canAskAgain };
}

export const notifications = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
  openSystemSettings: () => Linking.openSettings(),

  /** Creates or renames the Android channel. Android 13 shows no permission dialog without one. */
  async registerChannel(name) {
    if (Platform.OS !== 'android') return;
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
  },

  /** `fireAt` is an ISO instant. iOS rejects one that is not in the future. */
  scheduleNotification: ({ fireAt, title, body, data }) =>
    Notifications.scheduleNotificationAsync({
      content: { title, body, data, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(fireAt),
        channelId: CHANNEL_ID,
      },
    }),

  cancelScheduledNotifications: () => Notifications.cancelAllScheduledNotificationsAsync(),
  dismissShownNotifications: () => Notifications.dismissAllNotificationsAsync(),

  /** Calls `listener(data)` once for each tap, including a tap that started the app. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      // The response would otherwise be delivered again to the next subscriber.
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) handleResponse(lastResponse);
    return () => subscription.remove();
  },
};
