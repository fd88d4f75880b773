import { splitBySize } from '../splitBySize';
import { encodeJson } from './encodeJson';
import { MAX_TEXT_LENGTH } from './userStorage';

const MANIFEST_NAME = 'manifest';
/** Bounds the text that one changed record rewrites, whatever the caseload. */
const CHUNK_LENGTH = 64 * 1024;
/** Bounds the decrypted text that is in memory during the start. */
const CONCURRENT_READ_COUNT = 16;
const INITIAL_CHECKPOINT = { cursor: null, hasDownloaded: false };

/** Saves memory, because `JSON.parse` allocates every occurrence of an id separately. */
function internIds(records) {
  const ids = new Map();
  const internId = (id) => ids.get(id) ?? ids.set(id, id).get(id);
  records.forEach((record) => {
    record.patientId = internId(record.patientId);
    record.pregnancyId &&= internId(record.pregnancyId);
    record.createdBy = internId(record.createdBy);
    record.updatedBy = internId(record.updatedBy);
  });
  return records;
}

/** Returns the chunk stored under `names`, or null when it is unreadable. */
async function readChunk(namespace, names) {
  const parts = await Promise.all(names.map((name) => namespace.readText(name).catch(() => null)));
  return parts.includes(null) ? null : { names, records: internIds(JSON.parse(parts.join(''))) };
}

async function readCache(namespace) {
  const manifest = await namespace.readItem(MANIFEST_NAME).catch(() => null);
  const chunks = [];
  for (const group of splitBySize(manifest?.chunkNames ?? [], CONCURRENT_READ_COUNT)) {
    chunks.push(...(await Promise.all(group.map((names) => readChunk(namespace, names)))));
  }
  const isComplete = manifest && !chunks.includes(null);
  return {
    chunks: chunks.filter(Boolean),
    checkpoint: isComplete ? manifest.checkpoint : INITIAL_CHECKPOINT,
  };
}

/**
 * Loads the last known server state. Records are stored in immutable chunks. The manifest lists the
 * chunks together with the download's checkpoint and is written last, so it commits both at once.
 * Callers must not run two writes at once.
 */
export async function openRecordCache(namespace) {
  let { chunks, checkpoint } = await readCache(namespace);
  const chunksByRecordId = new Map();
  const recordsByPatientId = new Map();

  const getRecord = (id) => chunksByRecordId.get(id)?.records.find((record) => record.id === id);

  function indexChunk(chunk) {
    chunk.records.forEach((record) => chunksByRecordId.set(record.id, chunk));
  }

  function addPatientRecord(record) {
    const records = recordsByPatientId.get(record.patientId);
    if (records) records.push(record);
    else recordsByPatientId.set(record.patientId, [record]);
  }

  function setPatientRecord(record) {
    const records = recordsByPatientId.get(record.patientId) ?? [];
    const index = records.findIndex(({ id }) => id === record.id);
    if (index < 0) addPatientRecord(record);
    else records[index] = record;
  }

  chunks.forEach((chunk) => {
    indexChunk(chunk);
    chunk.records.forEach(addPatientRecord);
  });

  const storedNames = (await namespace.listNames()).map(Number).filter(Number.isInteger);
  let nextName = Math.max(0, ...storedNames) + 1;
  const unusedNames = new Set(storedNames);
  chunks.forEach((chunk) => chunk.names.forEach((name) => unusedNames.delete(name)));

  async function removeUnusedChunks() {
    await namespace.removeItems(Array.from(unusedNames));
    unusedNames.clear();
  }

  /** A chunk has several names only when one record exceeds the size limit of a value. */
  async function writeChunk(encodedRecords) {
    const text = `[${encodedRecords.map(({ json }) => json).join(',')}]`;
    const names = [];
    for (let offset = 0; offset < text.length; offset += MAX_TEXT_LENGTH) {
      const name = nextName++;
      names.push(name);
      unusedNames.add(name);
      await namespace.writeText(name, text.slice(offset, offset + MAX_TEXT_LENGTH));
    }
    return { names, records: encodedRecords.map(({ record }) => record) };
  }

  async function commitChunks(oldChunks, newChunks, nextCheckpoint) {
    const nextChunks = [...chunks.filter((chunk) => !oldChunks.has(chunk)), ...newChunks];
    const chunkNames = nextChunks.map((chunk) => chunk.names);
    await namespace.writeItem(MANIFEST_NAME, { chunkNames, checkpoint: nextCheckpoint });
    chunks = nextChunks;
    checkpoint = nextCheckpoint;
    oldChunks.forEach((chunk) => chunk.names.forEach((name) => unusedNames.add(name)));
    newChunks.forEach((chunk) => chunk.names.forEach((name) => unusedNames.delete(name)));
    // The commit is durable already, and the next one repeats a failed removal.
    await removeUnusedChunks().catch(() => {});
  }

  function selectNewerRecords(records) {
    const newerById = new Map();
    for (const record of records) {
      const known = newerById.get(record.id) ?? getRecord(record.id);
      if (!known || record.revision > known.revision) newerById.set(record.id, record);
    }
    return newerById;
  }

  return {
    getCheckpoint: () => checkpoint,
    getRecord,
    listPatientIds: () => Array.from(recordsByPatientId.keys()),
    listPatientRecords: (patientId) => recordsByPatientId.get(patientId)?.slice() ?? [],

    /** Stores and returns those of `records` whose revision is newer than the cached one. */
    async storeRecords(records, nextCheckpoint = checkpoint) {
      const newerById = selectNewerRecords(records);
      const newerRecords = Array.from(newerById.values());
      if (newerById.size === 0 && encodeJson(nextCheckpoint) === encodeJson(checkpoint)) return [];

      // Rewriting the last chunk too keeps all the others full.
      const oldChunks = new Set(newerRecords.map(({ id }) => chunksByRecordId.get(id)));
      if (newerById.size > 0) oldChunks.add(chunks.at(-1));
      oldChunks.delete(undefined);
      const encodedRecords = Array.from(oldChunks)
        .flatMap((chunk) => chunk.records.filter(({ id }) => !newerById.has(id)))
        .concat(newerRecords)
        .map((record) => ({ record, json: encodeJson(record) }));
      const groups = splitBySize(encodedRecords, CHUNK_LENGTH, ({ json }) => json.length);

      await removeUnusedChunks();
      const newChunks = await Promise.all(groups.map(writeChunk));
      await commitChunks(oldChunks, newChunks, nextCheckpoint);
      newChunks.forEach(indexChunk);
      newerRecords.forEach(setPatientRecord);
      return newerRecords;
    },

    async clearRecords() {
      await commitChunks(new Set(chunks), [], INITIAL_CHECKPOINT);
      chunksByRecordId.clear();
      recordsByPatientId.clear();
    },
  };
}
