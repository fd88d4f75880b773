const ITEM_NAME = 'metadata';

const INITIAL_METADATA = {
  /** Target id by merged id, for the merges that the server has acknowledged. */
  aliases: {},
  /** A recent cursor. It outlives the cache, so a new epoch is detected after a sign-out too. */
  epochCursor: null,
  lastSyncedAt: null,
  lastServerTime: null,
};

export async function openSyncMetadata(namespace) {
  let values = { ...INITIAL_METADATA, ...(await namespace.readItem(ITEM_NAME)) };
  return {
    getValues: () => values,

    async updateValues(changedValues) {
      const nextValues = { ...values, ...changedValues };
      await namespace.writeItem(ITEM_NAME, nextValues);
      values = nextValues;
    },
  };
}
