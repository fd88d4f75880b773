import * as fc from 'fast-check';

import { createTestNamespace } from '../../../testing/testNamespace';
import { openOperationQueue } from './operationQueue';

const buildItem = (index, version = 0) => ({ index, version, operation: { id: `id-${index}` } });

test('an emptied queue leaves no entry in storage', async () => {
  const { namespace } = await createTestNamespace();
  const queue = await openOperationQueue(namespace);
  await queue.commitEntry({ items: [buildItem(1), buildItem(2)] });

  await queue.commitEntry({ removedIds: ['id-1', 'id-2'] });

  expect(await namespace.listNames()).toEqual([]);
});

test('an unreadable entry is neither removed nor overwritten by later commits', async () => {
  const { namespace, corruptItem } = await createTestNamespace();
  corruptItem(1);
  const queue = await openOperationQueue(namespace);

  await queue.commitEntry({ items: [buildItem(1)] });
  await queue.commitEntry({ removedIds: ['id-1'] });

  expect((await openOperationQueue(namespace)).unreadableCount).toBe(1);
});

test('storage holds exactly the commits that resolved, whichever write fails', async () => {
  const indexes = fc.subarray([1, 2, 3, 4]);
  const commit = fc.record({ added: indexes, removed: indexes, writeCount: fc.nat(4) });

  const property = fc.asyncProperty(fc.array(commit), async (commits) => {
    const { namespace, failWritesAfter } = await createTestNamespace();
    const expectedItems = [];
    for (const [version, { added, removed, writeCount }] of commits.entries()) {
      const queue = await openOperationQueue(namespace);
      const items = added.map((index) => buildItem(index, version));
      const removedIds = removed.map((index) => `id-${index}`);
      failWritesAfter(writeCount);
      const [{ status }] = await Promise.allSettled([queue.commitEntry({ items, removedIds })]);
      if (status === 'rejected') continue;
      removed.forEach((index) => delete expectedItems[index]);
      items.forEach((item) => (expectedItems[item.index] = item));
    }

    expect((await openOperationQueue(namespace)).getItems()).toEqual(expectedItems.filter(Boolean));
  });

  await fc.assert(property, { numRuns: 300 });
});
