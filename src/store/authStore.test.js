import { buildRegistration } from '../../testing/recordChanges';
import { requestFaults, throwHttpError } from '../../testing/requestFaults';
import { setUpPhones } from '../../testing/TestPhone';
import { buildSignInResponse } from '../../testing/testSignIn';

const startPhone = setUpPhones();
let phone, signInResponse;

beforeEach(async () => {
  signInResponse = buildSignInResponse();
  phone = await startPhone(signInResponse);
});

const rotateTokens = () => ({
  data: { ...signInResponse, accessToken: 'new-access', refreshToken: 'new-refresh' },
});

/** Makes the server refuse the current access token. Returns the mock of its refresh route. */
function expireAccessToken(handleRefresh = rotateTokens) {
  const refreshMock = jest.fn(handleRefresh);
  phone.handleRequest = (config) => {
    if (config.url === '/auth/refresh') return refreshMock(config);
    if (config.headers.Authorization === 'Bearer new-access') return { data: { isOk: true } };
    return throwHttpError(config, 401, { code: 'invalid_token' });
  };
  return refreshMock;
}

const sendRequest = () => phone.app.getApiClient().get('/ctg');

async function refuseRefresh(code) {
  expireAccessToken((config) => throwHttpError(config, 401, { code }));
  await expect(sendRequest()).rejects.toMatchObject({ code });
}

describe('a failed call rejects with an ApiError', () => {
  test('whose code is network without a response', async () => {
    phone.handleRequest = requestFaults.dropRequest;

    await expect(sendRequest()).rejects.toMatchObject({ name: 'ApiError', code: 'network' });
  });

  test('whose code is timeout after the timeout', async () => {
    phone.handleRequest = (config) => requestFaults.timeOutResponse(config, () => {});

    await expect(sendRequest()).rejects.toMatchObject({ code: 'timeout' });
  });

  test('that has the Retry-After of a 429', async () => {
    phone.handleRequest = (config) =>
      throwHttpError(config, 429, { code: 'rate_limited' }, { 'retry-after': '30' });

    await expect(sendRequest()).rejects.toMatchObject({ status: 429, retryAfterSec: 30 });
  });
});

test('concurrent requests with an expired token share one refresh', async () => {
  const refreshMock = expireAccessToken();

  await Promise.all([sendRequest(), sendRequest(), sendRequest()]);

  expect(refreshMock).toHaveBeenCalledTimes(1);
});

test('rotated tokens survive a restart', async () => {
  expireAccessToken();
  await phone.app.getAccessToken({ forceRefresh: true });

  await phone.startApp();

  expect(await phone.app.getAccessToken()).toBe('new-access');
});

test.each([
  ['is dropped', requestFaults.dropRequest],
  ['gets a 500', requestFaults.returnServerError],
  ["gets a captive portal's page", () => ({ data: '<html></html>' })],
])('a refresh that %s keeps her signed in', async (_, handleRefresh) => {
  expireAccessToken(handleRefresh);
  await expect(sendRequest()).rejects.toMatchObject({ name: 'ApiError' });

  await phone.startApp();

  expect(await phone.app.getAccessToken()).toBe(signInResponse.accessToken);
});

test.each([
  ['invalid_token', 'expired'],
  ['access_removed', 'removed'],
])('a refresh refused with %s signs her out as %s', async (code, signOutReason) => {
  await refuseRefresh(code);

  expect(phone.authState).toEqual({ status: 'signedOut', account: null, signOutReason });
});

test('removed access erases the cache and keeps the queue', async () => {
  await phone.app.saveChanges(buildRegistration());
  await phone.app.getUserCache().writeItem('ctgs', [1]);

  await refuseRefresh('access_removed');

  expect(phone.listStoredKeys(/./)).toEqual([expect.stringContaining('/queue/')]);
});

test("a signed-out user's client sends nothing while another user is signed in", async () => {
  const oldClient = phone.app.getApiClient();
  await phone.signIn(buildSignInResponse());
  phone.handleRequest = jest.fn();

  await expect(oldClient.get('/ctg')).rejects.toMatchObject({ code: 'invalid_token' });

  expect(phone.handleRequest).not.toHaveBeenCalled();
});

test("a refresh response that arrives after sign-out does not replace the next user's tokens", async () => {
  expireAccessToken(async () => {
    await phone.signIn({ ...buildSignInResponse(), accessToken: 'next-user' });
    return rotateTokens();
  });
  await expect(sendRequest()).rejects.toMatchObject({ code: 'invalid_token' });

  await phone.startApp();

  expect(await phone.app.getAccessToken()).toBe('next-user');
});

test('new tokens of the signed-in user keep her cache', async () => {
  await phone.app.getUserCache().writeItem('ctgs', [1]);

  await phone.signIn(rotateTokens().data);

  expect(await phone.app.getUserCache().readItem('ctgs')).toEqual([1]);
});

test('the refusal of a token that a password change has replaced is ignored', async () => {
  expireAccessToken(async (config) => {
    await phone.signIn(rotateTokens().data);
    throwHttpError(config, 401, { code: 'invalid_token' });
  });

  await expect(sendRequest()).resolves.toMatchObject({ data: { isOk: true } });
});

describe('after a change of facility', () => {
  async function setFacility(facilityId) {
    const { account } = signInResponse;
    await phone.app.setAccount({ ...account, user: { ...account.user, facilityId } });
    await phone.waitForRecords();
  }

  beforeEach(async () => {
    await phone.app.saveChanges(buildRegistration());
    await setFacility('other-facility');
  });

  test("the old facility's queue is not loaded", () => {
    expect(phone.syncState.pendingCount).toBe(0);
  });

  test("the old facility's queue is there on her return", async () => {
    await setFacility(signInResponse.account.user.facilityId);

    expect(phone.syncState.pendingCount).toBe(2);
  });
});

test('isOnline follows the network while nobody is signed in', async () => {
  await phone.app.signOut();

  phone.platform.network.setIsOnline(true);

  expect(phone.syncState.isOnline).toBe(true);
});

test('an obstetrician cannot save records', async () => {
  await phone.signIn(buildSignInResponse({ role: 'obstetrician', facilityId: null }));

  await expect(phone.app.saveChanges(buildRegistration())).rejects.toThrow('not loaded');
});

test('a draft survives an expired sign-in', async () => {
  phone.app.saveDraft('anc', { hbGdl: '10,9' });
  await refuseRefresh('invalid_token');

  await phone.signIn(signInResponse);

  expect(phone.app.getDraft('anc')).toEqual({ hbGdl: '10,9' });
});
