import { buildRegistration } from '../../testing/recordChanges';
import { requestFaults } from '../../testing/requestFaults';
import { createTestAccount } from '../../testing/testServer';
import { fetchServerRecords, setUpServer, signInAgain } from './support/facility';

const { server, startPhones } = setUpServer();
let phone;

beforeEach(async () => {
  [phone] = await startPhones(1);
  await phone.app.saveChanges(buildRegistration());
});

describe('after user A signs out with 2 pending and B of another facility signs in', () => {
  let firstSignIn;

  beforeEach(async () => {
    firstSignIn = phone.signInResponse;
    await phone.app.signOut();
    await phone.signIn(await createTestAccount(server.apiUrl));
    await phone.syncOrThrow();
  });

  test('B sees and uploads none of them', async () => {
    expect(phone.episodes).toEqual([]);
    expect(await fetchServerRecords(phone)).toEqual([]);
  });

  test('they upload as A on her return', async () => {
    await signInAgain(phone, firstSignIn);

    await phone.syncOrThrow();

    const createdBy = firstSignIn.account.user.id;
    expect(await fetchServerRecords(phone)).toMatchObject([{ createdBy }, { createdBy }]);
  });
});

describe('when the store is full', () => {
  beforeEach(() => {
    const { keyValueStore } = phone.platform;
    keyValueStore.capacity = keyValueStore.getUsedSize();
  });

  test('a save rejects', async () => {
    await expect(phone.app.saveChanges(buildRegistration())).rejects.toThrow('full');
  });

  test('a sync reports the error and keeps the queue', async () => {
    await expect(phone.syncOrThrow()).rejects.toThrow('full');

    await phone.startApp();
    expect(phone.syncState.pendingCount).toBe(2);
  });
});

describe('after a sync', () => {
  let expectedEpisodes;

  beforeEach(async () => {
    await phone.syncOrThrow();
    expectedEpisodes = phone.episodes;
  });

  test('a start with the server unreachable keeps her signed in with her records', async () => {
    phone.isOnline = true;
    phone.handleRequest = requestFaults.dropRequest;

    await phone.startApp();
    await phone.app.syncNow();

    expect(phone.authState.status).toBe('signedIn');
    expect(phone.episodes).toEqual(expectedEpisodes);
  });

  test('the last server time survives a restart', async () => {
    const { lastServerTime } = phone.syncState;

    await phone.startApp();

    expect(Date.parse(phone.syncState.lastServerTime) - Date.parse(lastServerTime)).toBe(0);
  });

  test('signing out erases the cache', async () => {
    await phone.app.signOut();

    expect(phone.listStoredKeys(/\/cache\//)).toEqual([]);
  });

  test.each([
    ['chunk', /records\/\d+$/],
    ['manifest', /records\/manifest$/],
  ])('an unreadable cache %s is downloaded again', async (_, keyPattern) => {
    phone.storedValues.set(phone.listStoredKeys(keyPattern)[0], 'corrupt');
    await phone.startApp();
    expect(phone.episodes).toEqual([]);

    await phone.syncOrThrow();

    expect(phone.episodes).toEqual(expectedEpisodes);
  });
});

test('an interrupted first download resumes with the remaining records after a restart', async () => {
  const [author, reader] = await startPhones(2);
  await author.app.saveChanges(Array.from({ length: 505 }, () => buildRegistration()).flat());
  await author.syncOrThrow();
  reader.handleRequest = (config, send) =>
    config.params?.cursor ? requestFaults.dropRequest(config) : send(config);
  await reader.app.syncNow();
  expect(reader.syncState.downloadProgress).toEqual({ downloadedCount: 1000, totalCount: 1010 });
  await reader.startApp();
  reader.handleRequest = jest.fn(requestFaults.deliverRequest);

  await reader.syncOrThrow();

  const firstResponse = await reader.handleRequest.mock.results[0].value;
  expect(firstResponse.data.records).toHaveLength(10);
  expect(reader.episodes).toHaveLength(505);
});
