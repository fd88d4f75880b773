import { createMutex } from '../createMutex';

/** Loads the drafts. Reads are from memory, and writes follow in the background. */
export async function openDrafts(namespace) {
  const keys = await namespace.listNames();
  const pairs = await Promise.all(keys.map(async (key) => [key, await namespace.readItem(key)]));
  const values = new Map(pairs.filter(([, value]) => value !== null));
  const dirtyKeys = new Set();
  const runExclusive = createMutex();

  async function writeDirtyKeys() {
    for (const key of Array.from(dirtyKeys)) {
      dirtyKeys.delete(key);
      const write = values.has(key)
        ? namespace.writeItem(key, values.get(key))
        : namespace.removeItem(key);
      // The draft stays in memory, and the next flush repeats a failed write.
      await write.catch(() => dirtyKeys.add(key));
    }
  }

  const flushWrites = () => runExclusive(writeDirtyKeys);

  /** There is no timer: the changes made during one write are coalesced into the next. */
  function scheduleWrite(key) {
    dirtyKeys.add(key);
    return flushWrites();
  }

  return {
    flushWrites,
    getDraft: (key) => values.get(key) ?? null,
    listDrafts: () => Array.from(values, ([key, value]) => ({ key, value })),

    saveDraft(key, value) {
      values.set(key, JSON.parse(JSON.stringify(value)));
      return scheduleWrite(key);
    },

    removeDraft: (key) => (values.delete(key) ? scheduleWrite(key) : flushWrites()),
  };
}
