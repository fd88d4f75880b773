import { setUpPhones } from '../../../testing/TestPhone';
import { createTestAccount, startTestServer } from '../../../testing/testServer';
import { createPublicClient } from '../../../src/api';

/** A test may start the server twice, which takes over a minute on a busy machine. */
const TEST_TIMEOUT_MS = 300_000;

/** Returns the sign-in responses of `count` midwives of one new facility. */
export async function createColleagues(apiUrl, count) {
  const first = await createTestAccount(apiUrl);
  const { facilityId } = first.account.user;
  const others = Array.from({ length: count - 1 }, () => createTestAccount(apiUrl, { facilityId }));
  return [first, ...(await Promise.all(others))];
}

/** Runs a server for the test file. `startPhones` signs colleagues of a new facility in. */
export function setUpServer() {
  jest.setTimeout(TEST_TIMEOUT_MS);
  const server = {};
  const startPhone = setUpPhones();
  beforeAll(async () => Object.assign(server, await startTestServer()));
  afterAll(() => server.stop());

  async function startPhones(count, { apiUrl } = server) {
    const accounts = await createColleagues(apiUrl, count);
    return Promise.all(accounts.map((account) => startPhone(account, { apiUrl })));
  }
  return { server, startPhones };
}

/** Syncs the phones in turn, twice, so that each has the changes of all. */
export async function syncPhones(...phones) {
  for (const phone of [...phones, ...phones.slice(0, -1)]) await phone.syncOrThrow();
}

/** Returns the facility's records from the server, without the phone's storage. */
export async function fetchServerRecords(phone, recordType) {
  const records = [];
  let page = { hasMore: true };
  while (page.hasMore) {
    page = (await phone.app.getApiClient().get('/sync', { params: { cursor: page.cursor } })).data;
    records.push(...page.records);
  }
  return records.filter((record) => !recordType || record.recordType === recordType);
}

/** Signs the phone's user out, and signs in with the password of a test account. */
export async function signInAgain(phone, { email, password } = phone.signInResponse) {
  await phone.app.signOut();
  const { data } = await createPublicClient(phone.apiUrl).post('/auth/login', { email, password });
  await phone.signIn(data);
}
