const MEGABYTE = 1024 * 1024;
const MAX_READABLE_LENGTH = 2 * MEGABYTE;

/**
 * AsyncStorage with the limits of both platforms: a total `capacity`, a value over 2 MB that is
 * written but cannot be read (Android), and multi-key writes that are not atomic (iOS).
 * A test may change `capacity`, edit `values`, or throw from `beforeWrite(key)`.
 */
export function createFakeKeyValueStore({ capacity = 512 * MEGABYTE, values = new Map() } = {}) {
  const store = {
    capacity,
    values,
    beforeWrite() {},

    getUsedSize() {
      let size = 0;
      values.forEach((value) => (size += value.length));
      return size;
    },

    async getItem(key) {
      const value = values.get(key) ?? null;
      if (value?.length > MAX_READABLE_LENGTH) throw new Error('Row too big for CursorWindow');
      return value;
    },

    async setItem(key, value) {
      await store.beforeWrite(key);
      const growth = value.length - (values.get(key)?.length ?? 0);
      if (store.getUsedSize() + growth > store.capacity) {
        throw new Error('database or disk is full');
      }
      values.set(key, value);
    },

    async removeItem(key) {
      await store.beforeWrite(key);
      values.delete(key);
    },

    getAllKeys: async () => Array.from(values.keys()),
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await store.getItem(key)])),

    async multiSet(pairs) {
      for (const [key, value] of pairs) await store.setItem(key, value);
    },

    async multiRemove(keys) {
      for (const key of keys) await store.removeItem(key);
    },
  };
  return store;
}
