import { createTestPlatform } from '../../../testing/createTestPlatform';
import { createBoundedCache } from './boundedCache';
import { openUserStorage } from './userStorage';

async function writeKeys(keys) {
  const storage = await openUserStorage(createTestPlatform(), { id: 'user' });
  const userCache = storage.getNamespace('cache/features');
  const cache = createBoundedCache('traces', 2);
  await Promise.all(keys.map((key) => cache.writeItem(userCache, key, key)));
  return () => Promise.all(['a', 'b', 'c'].map((key) => cache.readItem(userCache, key)));
}

test('a write beyond the limit evicts the oldest item', async () => {
  const readItems = await writeKeys(['a', 'b', 'c']);

  expect(await readItems()).toEqual([null, 'b', 'c']);
});

test('rewriting an item makes it the newest', async () => {
  const readItems = await writeKeys(['a', 'b', 'a', 'c']);

  expect(await readItems()).toEqual(['a', null, 'c']);
});
