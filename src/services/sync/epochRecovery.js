import { clearFailure } from '../records/operations';
import { splitBySize } from '../splitBySize';
import { encodeJson } from '../storage/encodeJson';

const MAX_ENTRY_LENGTH = 256 * 1024;

/**
 * Prepares the replica for a server that was restored from a backup: queues the acknowledged
 * operations again, ahead of the pending ones, and empties the cache. The old cursors are removed
 * last, so an interrupted recovery starts again.
 */
export async function recoverFromNewEpoch(replica) {
  const acknowledgedItems = await replica.history.readItems();
  const firstIndex = Math.floor(replica.getItems()[0]?.index ?? 0) - acknowledgedItems.length;
  const items = [
    // The refusals refer to a server state that no longer exists.
    ...replica
      .getItems()
      .filter((item) => item.failure)
      .map(clearFailure),
    ...acknowledgedItems.map((item, offset) => ({ ...item, index: firstIndex + offset })),
  ];
  for (const group of splitBySize(items, MAX_ENTRY_LENGTH, (item) => encodeJson(item).length)) {
    await replica.updateQueue(() => ({ items: group }));
  }
  await replica.clearServerRecords();
  await replica.metadata.updateValues({ epochCursor: null });
}

/**
 * After a restore, a phone can replay an operation before a colleague's phone has replayed the
 * record that it needs. Such an operation is sent again when `records` of its patient arrive.
 */
export function retryOrphanedItems(replica, records) {
  const isOrphaned = (item) => item.failure?.errors?.some(({ code }) => code === 'not_found');
  const hasNewRecords = (item) =>
    records.some((record) => record.patientId === replica.resolveId(item.patientId));
  return replica.updateQueue(() => ({
    items: replica.getItems().filter(isOrphaned).filter(hasNewRecords).map(clearFailure),
  }));
}
