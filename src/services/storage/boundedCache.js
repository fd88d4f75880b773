import { createMutex } from '../createMutex';

/** Keeps the `maxItemCount` most recently written items under `name` in a user's cache. */
export function createBoundedCache(name, maxItemCount) {
  const indexName = `${name}/index`;
  const getItemName = (key) => `${name}/items/${key}`;
  const runExclusive = createMutex();

  return {
    readItem: (userCache, key) => runExclusive(() => userCache.readItem(getItemName(key))),

    writeItem: (userCache, key, value) =>
      runExclusive(async () => {
        const storedKeys = (await userCache.readItem(indexName)) ?? [];
        const keys = [key, ...storedKeys.filter((storedKey) => storedKey !== key)];
        // In this order, an interruption leaves no item that the index does not list.
        for (const evictedKey of keys.slice(maxItemCount)) {
          await userCache.removeItem(getItemName(evictedKey));
        }
        await userCache.writeItem(indexName, keys.slice(0, maxItemCount));
        await userCache.writeItem(getItemName(key), value);
      }),
  };
}
