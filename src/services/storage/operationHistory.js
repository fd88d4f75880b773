const RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

const formatName = ({ sequence, acknowledgedAtMs }) => `${sequence}_${acknowledgedAtMs}`;

function parseName(name) {
  const [sequence, acknowledgedAtMs] = name.split('_').map(Number);
  return { sequence, acknowledgedAtMs };
}

/** Keeps acknowledged queue items for 7 days of server time, for replay after a restored backup. */
export async function openOperationHistory(namespace) {
  const names = await namespace.listNames();
  let batches = names.map(parseName).sort((a, b) => a.sequence - b.sequence);

  return {
    async appendItems(items, serverTime) {
      if (items.length === 0) return;
      const sequence = (batches.at(-1)?.sequence ?? 0) + 1;
      const batch = { sequence, acknowledgedAtMs: Date.parse(serverTime) };
      await namespace.writeItem(formatName(batch), items);
      batches.push(batch);
    },

    /** Returns the items in the order in which the server first applied them. */
    async readItems() {
      const lists = await Promise.all(batches.map(formatName).map(namespace.readItem));
      const items = lists.flatMap((list) => list ?? []);
      return Array.from(new Map(items.map((item) => [item.operation.id, item])).values());
    },

    async removeExpiredItems(serverTime) {
      const isExpired = (batch) => Date.parse(serverTime) - batch.acknowledgedAtMs > RETENTION_MS;
      await namespace.removeItems(batches.filter(isExpired).map(formatName));
      batches = batches.filter((batch) => !isExpired(batch));
    },
  };
}
