import { getAction, getRecordType } from '../records/operations';
import { isDuplicate } from './duplicates';
import { listConflicts, listDiscardedItems } from './resolutions';

/** `record` is null for an update whose record is not downloaded yet. */
function describeRecord(replica, { operation }) {
  return {
    recordType: getRecordType(operation),
    recordId: replica.resolveId(operation.recordId),
    record: replica.getRecord(operation.recordId) ?? null,
    savedAt: operation.createdAt,
  };
}

/** Returns the last of `items` for each record. */
function selectItemPerRecord(replica, items) {
  const pairs = items.map((item) => [replica.resolveId(item.operation.recordId), item]);
  return Array.from(new Map(pairs).values());
}

function describeFailure(replica, item) {
  const { operation, failure } = item;
  return {
    ...describeRecord(replica, item),
    id: operation.id,
    kind: isDuplicate(item) ? 'duplicate' : failure.status,
    action: getAction(operation),
    patient: replica.getRecord(item.patientId) ?? null,
    changedFields: operation.payload.changes?.map(({ field }) => field) ?? [],
    errors: failure.errors ?? [],
    conflicts: failure.conflicts ? listConflicts(item) : [],
    existingRecord: replica.getRecord(failure.existingId) ?? null,
  };
}

export function summarizeQueue(replica) {
  const items = replica.getItems();
  const failedItems = items.filter((item) => item.failure);
  return {
    pendingCount: selectItemPerRecord(replica, items).length,
    attentionItems: failedItems.map((item) => describeFailure(replica, item)),
    unreadableCount: replica.unreadableCount,
  };
}

export function groupPendingRecords(replica) {
  const groups = new Map();
  for (const item of selectItemPerRecord(replica, replica.getItems())) {
    const patientId = replica.resolveId(item.patientId);
    const patient = replica.getRecord(patientId) ?? null;
    if (!groups.has(patientId)) groups.set(patientId, { patientId, patient, records: [] });
    groups.get(patientId).records.push(describeRecord(replica, item));
  }
  return Array.from(groups.values());
}

export function describeDiscardedRecords(replica, failedItem) {
  const items = selectItemPerRecord(replica, listDiscardedItems(replica, failedItem));
  return items.map((item) => describeRecord(replica, item));
}
