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

/** Returns an update's changes. A create counts as an update whose every `previous` is null. */
export function listChanges({ payload }) {
  if (payload.changes) return payload.changes;
  return diffContent({}, payload).filter(({ field }) => !IDENTITY_FIELDS.includes(field));
}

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

export function planDiscard(item, replica) {
  return { removedIds: listDiscardedItems(replica, item).map(({ operation }) => operation.id) };
}

/** Returns the conflicting fields of `item` with both values. Blood pressure has both its fields. */
export function listConflicts({ operation, failure }) {
  const serverValues = flattenContent(failure.serverContent);
  return listChanges(operation).flatMap(({ field, value }) => {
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
  const chosenChanges = listChanges(item.operation).flatMap((change) => {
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
