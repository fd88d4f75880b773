import { applyChanges, sortObservations } from './fieldChanges';
import { getAction, getRecordType } from './operations';

const OWNED_RECORD_TYPES = ['patient', 'visit'];
const REFERENCE_KEYS = ['id', 'patientId', 'pregnancyId', 'sessionId'];
const NO_ERRORS = Object.freeze([]);

function applyCreate({ operation, patientId }, userId) {
  const recordType = getRecordType(operation);
  return {
    ...operation.payload,
    recordType,
    id: operation.recordId,
    patientId,
    createdBy: userId,
    createdAt: operation.createdAt,
    updatedBy: userId,
    updatedAt: operation.createdAt,
    ...(OWNED_RECORD_TYPES.includes(recordType) && { ownerId: userId }),
    ...(recordType === 'session' && { amendments: [] }),
  };
}

function applyUpdate(record, { id, payload, createdAt }, userId) {
  const { amendments = [] } = record;
  // After a lost response, the server state includes an operation that is still queued.
  if (amendments.some((amendment) => amendment.id === id)) return record;
  return {
    ...applyChanges(record, payload.changes),
    updatedBy: userId,
    updatedAt: createdAt,
    ...(record.recordType === 'session' && {
      amendments: [...amendments, { id, authorId: userId, amendedAt: createdAt, ...payload }],
    }),
  };
}

function applyOperation(record, item, userId) {
  const action = getAction(item.operation);
  if (action === 'create') return record ?? orderObservations(applyCreate(item, userId));
  return record && action === 'update' ? applyUpdate(record, item.operation, userId) : record;
}

function markPending(record, { failure }, resolveId) {
  const pendingRecord = {
    ...record,
    isPending: true,
    needsAttention: Boolean(record.needsAttention || failure),
    syncErrors: failure?.errors ?? record.syncErrors ?? NO_ERRORS,
  };
  for (const key of REFERENCE_KEYS) {
    if (record[key]) pendingRecord[key] = resolveId(record[key]);
  }
  return pendingRecord;
}

/** The server keeps a labour's observations in the order of their arrival. */
function orderObservations(record) {
  const observations = record.fields?.observations;
  if (!observations) return record;
  return { ...record, fields: { ...record.fields, observations: sortObservations(observations) } };
}

/** Returns the visible form of a server record. It is cached, so the start copies no record. */
export function buildSyncedRecord(serverRecord) {
  const flags = { isPending: false, needsAttention: false, syncErrors: NO_ERRORS };
  return orderObservations({ ...serverRecord, ...flags });
}

/** Returns one patient's records as the user sees them: the server state plus her queue `items`. */
export function buildVisibleRecords({ serverRecords, items, userId, resolveId }) {
  const records = serverRecords.slice();
  for (const item of items) {
    const id = resolveId(item.operation.recordId);
    const index = records.findIndex((record) => record.id === id);
    const record = applyOperation(records[index], item, userId);
    // An update has no record to apply to until the cache is downloaded.
    if (record) records[index < 0 ? records.length : index] = markPending(record, item, resolveId);
  }
  return records;
}
