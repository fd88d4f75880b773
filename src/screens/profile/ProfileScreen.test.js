import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { createFakeLocalAuthentication } from '../../../dev/testing/fakeLocalAuthentication';
import { buildRegistration } from '../../../dev/testing/recordChanges';
import { pressButton, typeText } from '../../../dev/testing/renderScreen';
import { signInOffline } from '../../../dev/testing/testSignIn';
import { App } from '../../App';
import { LOCK_TIMEOUT_MS } from '../../store/appLockStore';
import { saveChanges } from '../../store/recordsStore';

let platform;

const pressControl = (role, name) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

async function lockApp() {
  platform.localAuthentication.isPromptAccepted = false;
  await act(async () => {
    platform.appState.setIsForeground(false);
    jest.setSystemTime(Date.now() + LOCK_TIMEOUT_MS);
    platform.appState.setIsForeground(true);
  });
}

beforeEach(async () => {
  const localAuthentication = createFakeLocalAuthentication();
  ({ platform } = await signInOffline({ platform: { localAuthentication } }));
  await renderAsync(<App platform={platform} />);
  await pressControl('tab', 'Profile');
});

test('signing out offline names the pending records and the need for a connection', async () => {
  await act(() => saveChanges(buildRegistration()));

  await pressButton('Sign out');

  expect(screen.getByText(/2 records have not been sent.*needs a connection/s)).toBeOnTheScreen();
});

test('a midwife with a pending record cannot join another facility', async () => {
  await act(() => saveChanges(buildRegistration()));

  await pressButton('Puskesmas Melati');
  await pressButton('Join another facility');

  expect(screen.getByText('This account cannot move')).toBeOnTheScreen();
});

test('going back from a changed profile asks first', async () => {
  await pressButton('Edit profile');
  await typeText('Full name', 'Dewi Anggraini');

  await pressButton('Back');

  expect(screen.getByText('Discard your entries?')).toBeOnTheScreen();
});

test('the app lock asks for a screen lock on a phone without one', async () => {
  platform.localAuthentication.hasScreenLock = false;

  await pressControl('switch', 'App lock');

  expect(screen.getByText(/First set a PIN/)).toBeOnTheScreen();
});

test('the app lock hides an open dialog from screen readers', async () => {
  await pressControl('switch', 'App lock');
  await pressButton('Sign out');

  await lockApp();

  expect(screen.queryByText('Sign out of Purnama?')).toBeNull();
  expect(
    screen.queryByText('Sign out of Purnama?', { includeHiddenElements: true }),
  ).not.toBeNull();
});

test('unlocking returns to the open form with its text', async () => {
  await pressControl('switch', 'App lock');
  await pressButton('Edit profile');
  await typeText('Full name', 'Dewi Anggraini');
  await lockApp();

  platform.localAuthentication.isPromptAccepted = true;
  await pressButton('Unlock');

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Dewi Anggraini');
});
