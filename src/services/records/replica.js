import { createMutex } from '../createMutex';
import { openOperationHistory } from '../storage/operationHistory';
import { openOperationQueue } from '../storage/operationQueue';
import { openRecordCache } from '../storage/recordCache';
import { openSyncMetadata } from '../storage/syncMetadata';
import { createRecordIndex } from './recordIndex';
import { buildSyncedRecord, buildVisibleRecords } from './visibleRecords';

/**
 * Loads one user's working copy, and keeps its `index` of visible records equal to the cache plus
 * the queue. `onChange` is called after each change of them.
 */
export async function openReplica({ storage, userId, onChange }) {
  const [cache, queue, history, metadata] = await Promise.all([
    openRecordCache(storage.getNamespace('cache/records')),
    openOperationQueue(storage.getNamespace('queue')),
    openOperationHistory(storage.getNamespace('history')),
    openSyncMetadata(storage.getNamespace('sync')),
  ]);
  const index = createRecordIndex();
  const runExclusive = createMutex();
  let aliases;

  function updateAliases() {
    aliases = new Map(Object.entries(metadata.getValues().aliases));
    for (const { operation } of queue.getItems()) {
      const { targetId } = operation.payload;
      if (targetId) aliases.set(operation.recordId, targetId);
    }
  }

  /** A record that the server holds under its own id is no alias, whatever a merge said before. */
  const resolveId = (id) => (aliases.has(id) && !cache.getRecord(id) ? aliases.get(id) : id);

  function rebuildPatients(patientIds) {
    updateAliases();
    const affectedIds = patientIds.concat(patientIds.map(resolveId));
    const itemsByPatientId = new Map(affectedIds.map((id) => [id, []]));
    queue.getItems().forEach((item) => itemsByPatientId.get(resolveId(item.patientId))?.push(item));
    itemsByPatientId.forEach((items, patientId) => {
      const serverRecords = cache.listPatientRecords(patientId);
      const records = buildVisibleRecords({ serverRecords, items, userId, resolveId });
      index.setPatientRecords(patientId, records);
    });
  }

  function publishPatients(patientIds) {
    if (patientIds.length === 0) return;
    rebuildPatients(patientIds);
    onChange();
  }

  rebuildPatients(cache.listPatientIds().concat(queue.getItems().map((item) => item.patientId)));

  return {
    index,
    history,
    metadata,
    resolveId,
    unreadableCount: queue.unreadableCount,
    getItems: queue.getItems,
    getItem: queue.getItem,
    getCheckpoint: cache.getCheckpoint,
    getServerRecord: cache.getRecord,
    getRecord: (id) => index.getRecord(resolveId(id)),

    /** Commits the `{ items, removedIds }` that `planEntry` derives from the current queue. */
    updateQueue: (planEntry) =>
      runExclusive(async () => {
        const { items = [], removedIds = [] } = planEntry();
        const affectedItems = items.concat(removedIds.flatMap((id) => queue.getItem(id) ?? []));
        const patientIds = affectedItems.flatMap(({ patientId: id }) => [id, resolveId(id)]);
        await queue.commitEntry({ items, removedIds });
        publishPatients(patientIds);
      }),

    waitForQueueWrites: () => runExclusive(() => {}),

    async storeServerRecords(records, checkpoint) {
      const storedRecords = await cache.storeRecords(records.map(buildSyncedRecord), checkpoint);
      publishPatients(storedRecords.map((record) => record.patientId));
    },

    async clearServerRecords() {
      await cache.clearRecords();
      publishPatients(index.listPatientIds());
    },
  };
}
