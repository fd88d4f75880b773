import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

// The first state is `{}`, which counts as online. `isInternetReachable` is ignored because it is
// false on a clinic network that reaches the server but not the internet.
const isStateOnline = (state) => state.isConnected !== false;

export const network = {
  checkIsOnline: async () => isStateOnline(await getNetworkStateAsync()),

  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isStateOnline(state)));
    return () => subscription.remove();
  },
};
