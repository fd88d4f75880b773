import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { createFakeLocalAuthentication } from '../../../testing/fakeLocalAuthentication';
import { buildRegistration } from '../../../testing/recordChanges';
import { pressButton, typeText } from '../../../testing/renderScreen';
import { signInOffline } from '../../../testing/testSignIn';
import { INVITATIONS_RESOURCE } from '../../api/accountsApi';
import { App } from '../../App';
import { LOCK_TIMEOUT_MS } from '../../store/appLockStore';
import { getApiClient, setAccount, signOut, useAuthStore } from '../../store/authStore';
import { queryClient } from '../../store/queryClient';
import { saveChanges } from '../../store/recordsStore';

const COLLEAGUE = { id: 'midwife-2', name: 'Rina Marlina', role: 'midwife', isActive: true };

let account, platform;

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
  ({ account, platform } = await signInOffline({
    user: { canManageFacility: true },
    platform: { localAuthentication },
  }));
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

test('a language switch applies at once', async () => {
  await pressButton(/Language/);

  await pressControl('radio', 'Bahasa Indonesia');

  expect(screen.getByText('Kunci aplikasi')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Beranda' })).toBeOnTheScreen();
});

test('the app lock hides the app at start', async () => {
  await pressControl('switch', 'App lock');
  platform.localAuthentication.isPromptAccepted = false;

  await screen.unmountAsync();
  await renderAsync(<App platform={platform} />);

  expect(await screen.findByText('Cannot unlock?')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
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

describe('on the sign-in screen', () => {
  beforeEach(() => act(signOut));

  test('a language switch keeps the typed number', async () => {
    await typeText('Phone number', '0812 3456');

    await pressButton(/Language/);
    await pressControl('radio', 'Bahasa Indonesia');

    expect(screen.getByLabelText('Nomor HP')).toHaveDisplayValue('0812 3456');
  });

  test('a removed member is told that her access was ended', async () => {
    await act(async () => useAuthStore.setState({ signOutReason: 'removed' }));

    expect(screen.getByText(/Your access was ended/)).toBeOnTheScreen();
  });
});

describe('on Members', () => {
  const mockResponse = (data) => jest.spyOn(getApiClient(), 'request').mockResolvedValue({ data });

  test('a removal sends the chosen successor', async () => {
    await act(() => setAccount({ ...account, members: [...account.members, COLLEAGUE] }));
    const request = mockResponse([...account.members, { ...COLLEAGUE, isActive: false }]);
    await pressButton(/Members/);

    await pressButton(/Rina Marlina/);
    await pressButton('Remove member');
    await pressControl('radio', account.user.name);
    await pressButton('Remove from facility');

    expect(request).toHaveBeenCalledWith({
      method: 'delete',
      url: `/facility/members/${COLLEAGUE.id}`,
      params: { successorId: account.user.id },
    });
    expect(await screen.findByText('Former members')).toBeOnTheScreen();
  });

  test("an invitation's sheet revokes it", async () => {
    queryClient.setQueryData(INVITATIONS_RESOURCE.queryKey, [
      { id: 'first', role: 'midwife', destination: 'rina@example.com', expiresAt: '2027-01-16' },
    ]);
    const request = mockResponse({});
    await pressButton(/Members/);

    await pressButton(/rina@example.com/);
    await pressButton(/Revoke invitation/);

    expect(await screen.findByText('Invitation revoked')).toBeOnTheScreen();
    expect(request).toHaveBeenCalledWith({ method: 'delete', url: '/invitations/first' });
  });
});
