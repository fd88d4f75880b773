/**
 * Loads the durable queue. An item is `{ index, operation, patientId, parentIds, failure }`.
 *
 * Each commit is one new log entry `{ items, removedIds }`, so it is atomic. A later entry replaces
 * or removes items of earlier ones by operation id, and compaction then deletes the obsolete data.
 * Callers must not run two commits at once.
 */
export async function openOperationQueue(namespace) {
  const entries = new Map();
  const itemsById = new Map();
  let sortedItems = [];
  let unreadableCount = 0;

  function applyEntry(sequence, entry) {
    entries.set(sequence, entry);
    entry.removedIds.forEach((id) => itemsById.delete(id));
    entry.items.forEach((item) => itemsById.set(item.operation.id, item));
  }

  function sortItems() {
    sortedItems = Array.from(itemsById.values()).sort((a, b) => a.index - b.index);
  }

  const isCurrent = (item) => itemsById.get(item.operation.id) === item;

  async function removeEntries(sequences) {
    await namespace.removeItems(sequences);
    sequences.forEach((sequence) => entries.delete(sequence));
  }

  async function compactEntries() {
    const isObsolete = ({ items, removedIds }) => removedIds.length === 0 && !items.some(isCurrent);
    await removeEntries(Array.from(entries.keys()).filter((key) => isObsolete(entries.get(key))));

    // Oldest first: `removedIds` must outlive the items it removes, or a restart would restore them.
    for (const [sequence, { items, removedIds }] of Array.from(entries)) {
      if (removedIds.length === 0 && items.every(isCurrent)) continue;
      const entry = { items: items.filter(isCurrent), removedIds: [] };
      if (entry.items.length === 0) {
        await removeEntries([sequence]);
      } else {
        await namespace.writeItem(sequence, entry);
        entries.set(sequence, entry);
      }
    }
  }

  const storedSequences = (await namespace.listNames()).map(Number).sort((a, b) => a - b);
  const storedEntries = await Promise.all(storedSequences.map(namespace.readItem));
  storedEntries.forEach((entry, index) => {
    // An unreadable entry stays in storage and is read again at the next start.
    if (entry) applyEntry(storedSequences[index], entry);
    else unreadableCount += 1;
  });
  sortItems();
  let nextSequence = (storedSequences.at(-1) ?? 0) + 1;

  return {
    unreadableCount,
    getItems: () => sortedItems,
    getItem: (operationId) => itemsById.get(operationId),

    async commitEntry({ items = [], removedIds = [] }) {
      if (items.length === 0 && removedIds.length === 0) return;
      const isAppend =
        removedIds.length === 0 && !items.some((item) => itemsById.has(item.operation.id));
      await namespace.writeItem(nextSequence, { items, removedIds });
      applyEntry(nextSequence, { items, removedIds });
      nextSequence += 1;
      sortItems();
      // The commit is durable already, and the next compaction repeats a failed one.
      if (!isAppend) await compactEntries().catch(() => {});
    },
  };
}
