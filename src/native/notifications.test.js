import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

test('a granted Android permission with notifications switched off is not granted', async () => {
  const response = { status: 'denied', granted: true, canAskAgain: true };
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifications.getPermission()).toEqual({ isGranted: false, canAskAgain: true });
});

test('a notification has a date trigger on the reminder channel', async () => {
  const fireAt = '2027-01-10T23:00:00.000Z';

  await notifications.scheduleNotification({ fireAt, title: 'Title', body: 'Body', data: {} });

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual({ type: 'date', date: new Date(fireAt), channelId: 'visit-reminders' });
});

test('the tap that started the app reaches the subscriber and is cleared', () => {
  const data = { date: '2027-01-12' };
  const response = { notification: { request: { content: { data } } } };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[data]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('the reminder channel is registered only on Android', async () => {
  await notifications.registerChannel('Reminders');

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({
      android: [['visit-reminders', { name: 'Reminders', importance: 6 }]],
      ios: [],
    }),
  );
});
