import { signInOffline } from '../../testing/testSignIn';
import { ApiError } from '../api';
import { getCtgResource } from '../api/resources';
import { getApiClient, signOut } from './authStore';
import { queryClient } from './queryClient';
import { fetchResource, readStoredResource } from './serverResources';

const RESOURCE = getCtgResource('ctg-1');
const TRACE = { id: 'ctg-1', patientName: 'Siti Rahmawati', fhr: [140, null] };

let request;

beforeEach(async () => {
  await signInOffline();
  request = jest.spyOn(getApiClient(), 'request').mockResolvedValue({ status: 200, data: TRACE });
  queryClient.setQueryData(RESOURCE.queryKey, await fetchResource(RESOURCE));
});
afterAll(signOut);

test('a fetched resource is stored for offline reading', async () => {
  expect(await readStoredResource(RESOURCE)).toEqual(TRACE);
});

test('losing access removes the stored copy', async () => {
  request.mockRejectedValue(new ApiError({ code: 'not_found', status: 404 }));

  await fetchResource(RESOURCE);

  expect(await readStoredResource(RESOURCE)).toBeNull();
});

test("a captive portal's page is a network error", async () => {
  request.mockResolvedValue({ status: 200, data: '<html>' });

  await expect(fetchResource(RESOURCE)).rejects.toMatchObject({ code: 'network' });
});

test('signing out empties the query cache', async () => {
  await signOut();

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});
