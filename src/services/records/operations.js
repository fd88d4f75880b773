import { getPlatform } from '../platform';

export function createOperation(type, recordId, payload) {
  const id = getPlatform().crypto.createId();
  return { id, type, recordId, payload, createdAt: new Date().toISOString() };
}

export const getRecordType = (operation) => operation.type.split('.')[0];

/** Returns `create`, `update` or `merge`. */
export const getAction = (operation) => operation.type.split('.')[1];

/** Returns `item` as it was before the server refused it, so that it is sent again. */
export const clearFailure = ({ failure, ...item }) => item;

/** Operations are immutable, so a replacement has a new id. It keeps the queue index of `item`. */
export function replaceOperation(item, action, payload) {
  const type = `${getRecordType(item.operation)}.${action}`;
  const operation = createOperation(type, item.operation.recordId, payload);
  return { ...clearFailure(item), operation };
}

/** Returns the ids of the record of `item` and of the records that it descends from. */
export const listLineageIds = (item) => [item.operation.recordId, ...item.parentIds];
