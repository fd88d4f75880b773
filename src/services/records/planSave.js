import {
  applyChanges,
  combineChanges,
  diffContent,
  flattenContent,
  getFieldGroup,
} from './fieldChanges';
import { createOperation, getAction, replaceOperation } from './operations';
import { extractContent, isEqual } from './recordContent';

/** Returns the changes that the user made to `record` and that `currentRecord` does not have yet. */
function listNewChanges(record, content, currentRecord = record) {
  const oldContent = extractContent(record.recordType, record);
  const newContent = extractContent(record.recordType, { ...oldContent, ...content });
  const newValues = flattenContent(newContent);
  const currentValues = flattenContent(currentRecord);
  return diffContent(oldContent, newContent).filter((change) =>
    getFieldGroup(change.field).some((field) => !isEqual(newValues[field], currentValues[field])),
  );
}

/** Returns the record's rejected item and the later items that it holds back, or none. */
function listItemsToCorrect(replica, recordId) {
  const items = replica
    .getItems()
    .filter((item) => replica.resolveId(item.operation.recordId) === replica.resolveId(recordId))
    .filter((item) => getAction(item.operation) !== 'merge');
  const rejectedIndex = items.findIndex((item) => item.failure?.status === 'rejected');
  return rejectedIndex < 0 ? [] : items.slice(rejectedIndex);
}

/** Combines `items` and `update` into one operation, because only their end state is valid. */
function planCorrection(items, update) {
  const [rejectedItem] = items;
  const removedIds = items.map((item) => item.operation.id);
  const payloads = [...items.map((item) => item.operation.payload), update];
  const allChanges = payloads.flatMap((payload) => payload.changes ?? []);

  if (getAction(rejectedItem.operation) === 'create') {
    const content = applyChanges(rejectedItem.operation.payload, allChanges);
    return { items: [replaceOperation(rejectedItem, 'create', content)], removedIds };
  }
  const changes = combineChanges(allChanges);
  if (changes.length === 0) return { removedIds };
  const reasons = new Set(payloads.flatMap((payload) => payload.reason ?? []));
  const reason = Array.from(reasons).join('; ') || undefined;
  return { items: [replaceOperation(rejectedItem, 'update', { changes, reason })], removedIds };
}

function findPatientId(record, findRecord) {
  if (record.recordType === 'patient') return record.id;
  const patientId = record.patientId ?? findRecord(record.pregnancyId)?.patientId;
  if (!patientId) throw new Error(`pregnancyId ${record.pregnancyId} is not a known pregnancy`);
  return patientId;
}

const omitUndefined = (object) =>
  Object.fromEntries(Object.entries(object).filter(([, value]) => value !== undefined));

/** Returns the queue entry that stores `recordChanges`, the argument of `saveChanges`. */
export function planSave(replica, recordChanges) {
  const createdRecords = new Map();
  const findRecord = (id) => createdRecords.get(id) ?? replica.getRecord(id);
  let nextIndex = Math.floor(replica.getItems().at(-1)?.index ?? 0) + 1;

  function planAppend(record, action, payload) {
    const patientId = findPatientId(record, findRecord);
    const parentIds = [patientId, record.pregnancyId, record.sessionId].filter(Boolean);
    const operation = createOperation(`${record.recordType}.${action}`, record.id, payload);
    return { items: [{ index: nextIndex++, operation, patientId, parentIds }] };
  }

  function planCreate({ recordType, id, content }) {
    const payload = extractContent(recordType, content);
    createdRecords.set(id, { ...payload, recordType, id });
    return planAppend(createdRecords.get(id), 'create', payload);
  }

  function planUpdate(record, { content, reason }) {
    const changes = listNewChanges(record, omitUndefined(content), findRecord(record.id));
    const update = { changes, reason: reason?.trim() || undefined };
    const itemsToCorrect = listItemsToCorrect(replica, record.id);
    if (itemsToCorrect.length > 0) return planCorrection(itemsToCorrect, update);
    return changes.length > 0 ? planAppend(applyChanges(record, changes), 'update', update) : {};
  }

  const plans = recordChanges.map((change) => {
    // A repeated create is an update, so it adds no record and loses no edit.
    const record = change.record ?? findRecord(change.id);
    return record ? planUpdate(record, change) : planCreate(change);
  });
  return {
    items: plans.flatMap((plan) => plan.items ?? []),
    removedIds: plans.flatMap((plan) => plan.removedIds ?? []),
  };
}
