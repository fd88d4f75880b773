/** Each function returns the queue entry for one decision of the user about a failed `item`. */
import {
  diffContent,
  flattenContent,
  getFieldGroup,
  omitUnchangedFields,
} from '../records/fieldChanges';
import { clearFailure, getAction, listLineageIds, replaceOperation } from '../records/operations';

/** The fields that say which record this is. A merge keeps the target's. */
const IDENTITY_FIELDS = ['patientId', 'pregnancyId', 'type', 'nik', 'registeredOn'];

export const planRetry = (item) => ({ items: [clearFailure(item)] });

/** Returns `item` and, when its record never reached the server, every item that depends on it. */
export function listDiscardedItems(replica, item) {
  const { operation } = item;
  if (getAction(operation) === 'update' || replica.getServerRecord(operation.recordId)) {
    return [item];
  }
  const discardedIds = new Set([operation.recordId]);
  const discardedItems = [];
  for (const other of replica.getItems()) {
    if (!listLineageIds(other).some((id) => discardedIds.has(id))) continue;
    if (getAction(other.operation) !== 'update') discardedIds.add(other.operation.recordId);
    discardedItems.push(other);
  }
  return discardedItems;
}

export function planDiscard(replica, item) {
  return { removedIds: listDiscardedItems(replica, item).map(({ operation }) => operation.id) };
}

/** Returns the conflicting fields of `item` with both values. Blood pressure has both its fields. */
export function listConflicts({ operation, failure }) {
  const serverValues = flattenContent(failure.serverContent);
  return operation.payload.changes.flatMap(({ field, value }) => {
    const conflict = failure.conflicts.find((other) => getFieldGroup(field).includes(other.field));
    if (!conflict) return [];
    const { updatedBy, updatedAt } = conflict;
    const serverValue = serverValues[field] ?? null;
    return { field, localValue: value, serverValue, updatedBy, updatedAt };
  });
}

export function planConflictResolution(item, choices, reason) {
  const { payload } = item.operation;
  const conflicts = listConflicts(item);
  const chosenChanges = payload.changes.flatMap((change) => {
    const conflict = conflicts.find(({ field }) => field === change.field);
    if (!conflict) return change;
    const choice = choices[getFieldGroup(change.field).find((field) => choices[field])];
    if (choice === 'local') return { ...change, previous: conflict.serverValue };
    if (choice === 'server') return [];
    throw new Error(`choices['${change.field}'] must be 'local' or 'server'`);
  });

  const changes = omitUnchangedFields(chosenChanges);
  const update = { changes, reason: payload.reason ?? reason };
  return {
    items: changes.length > 0 ? [replaceOperation(item, 'update', update)] : [],
    removedIds: [item.operation.id],
  };
}

/** Returns whether `item` is a create that the server refused because the record exists already. */
export const isDuplicate = ({ operation, failure }) =>
  Boolean(failure?.existingId) && getAction(operation) === 'create';

/**
 * Replaces a duplicate create with a merge and an update whose every `previous` is null. The server
 * then fills the target's empty fields and reports the differing ones as conflicts.
 */
export function planMerge(item) {
  const { operation, failure } = item;
  if (!isDuplicate(item)) throw new Error(`operation ${operation.id} is not a duplicate create`);
  const changes = diffContent({}, operation.payload).filter(
    ({ field }) => !IDENTITY_FIELDS.includes(field),
  );
  return {
    items: [
      {
        ...replaceOperation(item, 'merge', { targetId: failure.existingId }),
        index: item.index - 0.5,
      },
      replaceOperation(item, 'update', { changes }),
    ],
    removedIds: [operation.id],
  };
}
