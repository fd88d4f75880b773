import { openUserStorage } from '../src/services/storage/userStorage';
import { createTestPlatform } from './createTestPlatform';

/** Returns an empty encrypted namespace, with the means to corrupt it and to fail its writes. */
export async function createTestNamespace() {
  const platform = createTestPlatform();
  const { keyValueStore } = platform;
  const storage = await openUserStorage(platform, { id: 'user', facilityId: 'facility' });

  return {
    keyValueStore,
    namespace: storage.getNamespace('test'),

    corruptItem(name) {
      keyValueStore.values.set(`purnama/v1/user/facility/test/${name}`, 'corrupt');
    },

    failWritesAfter(writeCount) {
      keyValueStore.beforeWrite = () => {
        if (writeCount-- <= 0) throw new Error('write failed');
      };
    },
  };
}
