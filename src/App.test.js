// Renders the root component of index.js with the real adapters, above mocks of native modules.
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import { authenticateAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, usePreventScreenCapture } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { buildRegistration } from '../testing/recordChanges';
import { pressButton, typeText } from '../testing/renderScreen';
import { buildSignInResponse } from '../testing/testSignIn';
import '../index';
import { nativePlatform } from './native';
import { setAppLockEnabled } from './store/appLockStore';
import { signOut } from './store/authStore';
import { saveChanges } from './store/recordsStore';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-crypto', () => require('../testing/expoCryptoMock'));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => 1,
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'Asia/Jakarta' }],
}));
// While the phone reports no connection, the app opens no socket and sends only the sign-in.
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ status: 'granted' }),
  getLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store', () => {
  const store = require('../testing/fakeKeyValueStore').createFakeKeyValueStore();
  return {
    getItemAsync: store.getItem,
    setItemAsync: store.setItem,
    deleteItemAsync: store.removeItem,
  };
});

const [Root] = registerRootComponent.mock.lastCall;

const finishTransitions = () => act(() => jest.advanceTimersByTimeAsync(1000));

const pressTab = (name) => act(async () => fireEvent.press(screen.getByRole('tab', { name })));

async function startApp() {
  await renderAsync(<Root />);
  await finishTransitions();
}

async function signIn(user) {
  const data = buildSignInResponse({ language: 'en', ...user });
  axios.defaults.adapter = async () => ({ status: 200, data });
  await startApp();
  await pressTab('E-mail');
  await typeText('E-mail', 'dewi@example.com');
  await typeText('Password', 'a long password');
  await pressButton('Sign in');
  await finishTransitions();
}

async function restartWithAppLock(promptResult) {
  await signIn();
  await act(() => setAppLockEnabled(true));
  await screen.unmountAsync();
  authenticateAsync.mockResolvedValueOnce(promptResult);
  await startApp();
}

beforeEach(() => {
  nativePlatform.apiUrl = 'unreachable://server';
  jest.clearAllMocks();
});

afterEach(() => act(() => Promise.all([signOut(), setAppLockEnabled(false)])));

test('a build without an API address shows that instead of the sign-in form', async () => {
  nativePlatform.apiUrl = null;

  await startApp();

  expect(screen.getByRole('heading')).toHaveTextContent('No server address');
});

test('a midwife signs in to Home', async () => {
  await signIn();

  expect(screen.getByRole('heading', { name: /Dewi/ })).toBeOnTheScreen();
});

test.each([
  ['midwife', 'Patients', 'Patients'],
  ['midwife', 'Schedule', 'Schedule'],
  ['midwife', 'Consults', 'Consultations'],
  ['midwife', 'Profile', 'Profile'],
  ['obstetrician', 'Inbox', 'Inbox'],
  ['obstetrician', 'History', 'History'],
  ['admin', 'Patients', 'Patients'],
  ['admin', 'Members', 'Members'],
])("the %s's %s tab opens its screen", async (role, tabName, expectedHeading) => {
  await signIn({ role });

  await pressTab(tabName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test("Patient Detail renders its first page in the phone's pager", async () => {
  await signIn();
  await act(() => saveChanges(buildRegistration()));
  await pressTab('Patients');

  await pressButton(/Siti Aminah/);

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

test('enabling the app lock hides the app in the app switcher', async () => {
  const enableProtection = Platform.select({
    android: usePreventScreenCapture,
    ios: enableAppSwitcherProtectionAsync,
  });
  await signIn();
  expect(enableProtection).not.toHaveBeenCalled();

  await act(() => setAppLockEnabled(true));

  expect(enableProtection).toHaveBeenCalled();
});

test('a cancelled prompt at start leaves the app locked', async () => {
  await restartWithAppLock({ success: false });

  expect(screen.getByRole('heading', { name: 'Purnama is locked' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
});

test('an accepted prompt at start unlocks the app', async () => {
  await restartWithAppLock({ success: true });

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
