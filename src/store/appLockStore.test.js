import { createFakeLocalAuthentication } from '../../testing/fakeLocalAuthentication';
import { buildSignInResponse, signInOffline } from '../../testing/testSignIn';
import {
  LOCK_TIMEOUT_MS,
  restoreAppLock,
  selectIsCovered,
  setAppLockEnabled,
  unlockApp,
  useAppLockStore,
} from './appLockStore';
import { completeSignIn, signOut } from './authStore';

let account, appState, localAuthentication;

const checkIsCovered = () => selectIsCovered(useAppLockStore.getState());

function runInBackground(durationMs) {
  const nowMock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-09T09:00:00+07:00'));
  appState.setIsForeground(false);
  nowMock.mockReturnValue(Date.now() + durationMs);
  appState.setIsForeground(true);
  nowMock.mockRestore();
}

beforeEach(async () => {
  localAuthentication = createFakeLocalAuthentication();
  const phone = await signInOffline({ platform: { localAuthentication } });
  account = phone.account;
  appState = phone.platform.appState;
  await restoreAppLock();
});

afterEach(() => signOut());

test('a disabled lock ignores time in the background', () => {
  runInBackground(LOCK_TIMEOUT_MS);

  expect(checkIsCovered()).toBe(false);
});

test('a cancelled prompt leaves the lock disabled', async () => {
  localAuthentication.isPromptAccepted = false;

  await setAppLockEnabled(true);

  expect(useAppLockStore.getState().isEnabled).toBe(false);
});

describe('with the lock enabled', () => {
  beforeEach(() => setAppLockEnabled(true));

  test('the app is covered in the background', () => {
    appState.setIsForeground(false);

    expect(checkIsCovered()).toBe(true);
  });

  test.each([
    [LOCK_TIMEOUT_MS - 1, false],
    [LOCK_TIMEOUT_MS, true],
    [-1, true],
  ])('a clock change of %i ms in the background gives isCovered %s', (durationMs, expected) => {
    runInBackground(durationMs);

    expect(checkIsCovered()).toBe(expected);
  });
});

describe('after a start with the lock enabled', () => {
  beforeEach(async () => {
    await setAppLockEnabled(true);
    await restoreAppLock();
  });

  test('a cancelled prompt keeps the lock', async () => {
    localAuthentication.isPromptAccepted = false;

    await unlockApp();

    expect(checkIsCovered()).toBe(true);
  });

  test('a short time in the background keeps the lock', () => {
    runInBackground(1000);

    expect(checkIsCovered()).toBe(true);
  });

  test('new tokens for the signed-in user keep the lock', async () => {
    await completeSignIn(buildSignInResponse({ ...account.user, name: 'Dewi' }));

    expect(checkIsCovered()).toBe(true);
  });

  test('a phone whose screen lock was removed unlocks', async () => {
    localAuthentication.hasScreenLock = false;

    await unlockApp();

    expect(checkIsCovered()).toBe(false);
  });

  test('signing out and in unlocks', async () => {
    await signOut();
    await completeSignIn(buildSignInResponse(account.user));

    expect(checkIsCovered()).toBe(false);
  });
});
