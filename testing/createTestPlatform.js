import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeNotifications } from './fakeNotifications';
import { nodeCrypto } from './nodeCrypto';

function createEmitter() {
  const listeners = new Set();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createFakeNetwork({ isOnline = true } = {}) {
  const { emit, subscribe } = createEmitter();
  return {
    subscribe,
    checkIsOnline: async () => isOnline,
    setIsOnline(value) {
      isOnline = value;
      emit(value);
    },
  };
}

function createFakeAppState() {
  const { emit, subscribe } = createEmitter();
  return { subscribe, setIsForeground: emit };
}

/** Returns Node fakes of the data layer's adapters. Without an `apiUrl` no request is sent. */
export function createTestPlatform(overrides) {
  return {
    apiUrl: 'unreachable://server',
    locale: { getTimeZone: () => 'Asia/Jakarta', getLanguageCode: () => 'en' },
    keyValueStore: createFakeKeyValueStore(),
    secureStore: createFakeKeyValueStore(),
    crypto: nodeCrypto,
    documents: { sharePdf: async () => {}, removeFiles() {} },
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    notifications: createFakeNotifications(),
    AppSwitcherProtection: () => null,
    ...overrides,
  };
}
