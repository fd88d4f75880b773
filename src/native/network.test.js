import { getNetworkStateAsync } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

test.each([
  [{}, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false }, false],
])('the state %j gives isOnline %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await network.checkIsOnline()).toBe(expected);
});
