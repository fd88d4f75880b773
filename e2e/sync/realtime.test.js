import { EventEmitter, once } from 'node:events';

import { createTestAccount, startTestServer } from '../../testing/testServer';
import { connectRealtime } from '../../src/services/realtime';

let server;
let accessToken;
let closeSocket;

beforeAll(async () => {
  server = await startTestServer();
  ({ accessToken } = await createTestAccount(server.apiUrl));
});
afterEach(() => closeSocket());
afterAll(() => server.stop());

/** Resolves once the server has accepted a handshake. */
function connectSocket(getAccessToken) {
  const events = new EventEmitter();
  closeSocket = connectRealtime({
    apiUrl: server.apiUrl,
    getAccessToken,
    onConnect: () => events.emit('connect'),
    onEvent: () => {},
  });
  return once(events, 'connect');
}

test('a refused token is refreshed for the next handshake', async () => {
  const getAccessToken = jest.fn(({ forceRefresh }) => (forceRefresh ? accessToken : 'expired'));

  await connectSocket(getAccessToken);

  expect(getAccessToken.mock.calls).toEqual([[{ forceRefresh: false }], [{ forceRefresh: true }]]);
});

test('a failed refresh is repeated until the socket connects', async () => {
  const getAccessToken = jest
    .fn()
    .mockResolvedValueOnce('expired')
    .mockRejectedValueOnce(new Error('refresh failed'))
    .mockResolvedValue(accessToken);

  await connectSocket(getAccessToken);

  expect(getAccessToken).toHaveBeenCalledTimes(3);
});
