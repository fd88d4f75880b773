import axios from 'axios';

import { throwHttpError } from '../../testing/requestFaults';
import { buildSignInResponse, signInOffline } from '../../testing/testSignIn';
import { getCtgResource } from '../api/resources';
import { completeSignIn, getAccessToken, signOut } from './authStore';
import { getMessageText, saveMessageText } from './messageDrafts';
import { queryClient } from './queryClient';
import { fetchResource, readStoredResource, updateResource } from './serverResources';

const RESOURCE = getCtgResource('ctg-1');
const TRACE = { id: 'ctg-1', patientName: 'Siti Rahmawati' };
const THREAD_ID = 'consultation-1';

const handleRequest = jest.fn(() => ({ data: TRACE }));
axios.defaults.adapter = async (config) => handleRequest(config);

let user, platform;

const signInColleague = () => completeSignIn(buildSignInResponse({ facilityId: user.facilityId }));

async function expireSignIn() {
  const code = 'invalid_token';
  handleRequest.mockImplementationOnce((config) => throwHttpError(config, 401, { code }));
  await expect(getAccessToken({ forceRefresh: true })).rejects.toMatchObject({ code });
}

beforeEach(async () => {
  const phone = await signInOffline();
  user = phone.account.user;
  platform = phone.platform;
  queryClient.setQueryData(RESOURCE.queryKey, await fetchResource(RESOURCE));
  // The read waits for the background write.
  await readStoredResource(RESOURCE);
  saveMessageText(THREAD_ID, 'DJJ 100');
});
afterAll(signOut);

describe.each([
  ['a sign-out', signOut],
  ['an expired sign-in', expireSignIn],
])('when a colleague signs in after %s', (_, endSignIn) => {
  beforeEach(async () => {
    await endSignIn();
    await signInColleague();
  });

  test('the query cache is empty', () => {
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  test('no trace is stored on the phone', async () => {
    const keys = await platform.keyValueStore.getAllKeys();

    expect(keys.filter((key) => key.includes(RESOURCE.url))).toEqual([]);
  });

  test("the colleague does not get the first user's typed message", () => {
    expect(getMessageText(THREAD_ID)).toBe('');
  });

  test('the first user gets her typed message on her return', async () => {
    await completeSignIn(buildSignInResponse(user));

    expect(getMessageText(THREAD_ID)).toBe('DJJ 100');
  });
});

test("a late response does not change the next user's copy of the same resource", async () => {
  const unlinkedTrace = { ...TRACE, patientName: null };
  handleRequest.mockImplementationOnce(async () => {
    await signInColleague();
    queryClient.setQueryData(RESOURCE.queryKey, unlinkedTrace);
    return { data: TRACE };
  });

  const update = updateResource(RESOURCE, { method: 'patch', url: RESOURCE.url });

  await expect(update).rejects.toMatchObject({ code: 'invalid_token' });
  expect(queryClient.getQueryData(RESOURCE.queryKey)).toEqual(unlinkedTrace);
});
