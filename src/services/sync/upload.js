import { getAction, listLineageIds } from '../records/operations';
import { extractContent } from '../records/recordContent';
import { splitBySize } from '../splitBySize';
import { encodeJson } from '../storage/encodeJson';

const MAX_BATCH_COUNT = 200;
/** Far below the server's 1 MB, so that a batch needs only about 50 kbit/s to meet the timeout. */
const MAX_BATCH_BYTES = 128 * 1024;
const INVALID_BODY_STATUSES = [413, 422];

/** Returns the next items to send, without failed items and the later items that they hold back. */
function selectBatch(replica, maxCount) {
  const heldIds = new Set();
  const items = [];
  for (const item of replica.getItems()) {
    const lineageIds = listLineageIds(item).map(replica.resolveId);
    if (item.failure || lineageIds.some((id) => heldIds.has(id))) heldIds.add(lineageIds[0]);
    else items.push(item);
    if (items.length === maxCount) break;
  }
  return splitBySize(items, MAX_BATCH_BYTES, (item) => encodeJson(item.operation).length)[0] ?? [];
}

function buildFailure({ status, record, conflicts, errors, existingId }) {
  return status === 'conflict'
    ? { status, conflicts, serverContent: extractContent(record.recordType, record) }
    : { status, existingId, errors: errors.map(({ field, code }) => ({ field, code })) };
}

async function storeAliases({ metadata }, appliedItems) {
  for (const { operation } of appliedItems) {
    if (getAction(operation) !== 'merge') continue;
    const alias = { [operation.recordId]: operation.payload.targetId };
    await metadata.updateValues({ aliases: { ...metadata.getValues().aliases, ...alias } });
  }
}

/** The queue is written last: a restart before that repeats the batch, which changes nothing. */
async function storeResults(replica, batch, { results, serverTime }) {
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const getResult = (item) => resultsById.get(item.operation.id);
  const selectItems = (...statuses) =>
    batch.filter((item) => statuses.includes(getResult(item)?.status));
  const appliedItems = selectItems('applied');
  const failedItems = selectItems('rejected', 'conflict');
  if (appliedItems.length + failedItems.length === 0) {
    throw new Error(`POST /sync decided none of ${batch.length} operations`);
  }

  await replica.storeServerRecords(results.flatMap((result) => result.record ?? []));
  await storeAliases(replica, appliedItems);
  await replica.history.appendItems(appliedItems, serverTime);
  await replica.updateQueue(() => ({
    items: failedItems.map((item) => ({ ...item, failure: buildFailure(getResult(item)) })),
    removedIds: appliedItems.map((item) => item.operation.id),
  }));
}

/** Returns `uploadQueue()`, which sends every sendable item and returns whether there was one. */
export function createUploader(replica, syncApi) {
  let maxCount = MAX_BATCH_COUNT;

  async function uploadBatch(batch) {
    try {
      const response = await syncApi.sendOperations(batch.map((item) => item.operation));
      await storeResults(replica, batch, response);
    } catch (error) {
      const isBodyInvalid = INVALID_BODY_STATUSES.includes(error.status);
      // Smaller batches fit a slow connection, and isolate an operation that invalidates the body.
      if (isBodyInvalid || error.code === 'timeout') maxCount = Math.ceil(batch.length / 2);
      if (!isBodyInvalid) throw error;
      if (batch.length > 1) return;
      const failure = { status: 'rejected', errors: [{ field: '', code: error.code }] };
      await replica.updateQueue(() => ({ items: [{ ...batch[0], failure }] }));
    }
  }

  return async function uploadQueue() {
    let batch = selectBatch(replica, maxCount);
    const hasItems = batch.length > 0;
    while (batch.length > 0) {
      await uploadBatch(batch);
      batch = selectBatch(replica, maxCount);
    }
    maxCount = MAX_BATCH_COUNT;
    return hasItems;
  };
}
