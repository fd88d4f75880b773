import { active, updateQueue } from '../src/store/activeReplica';

/** Stores the records of `episode` in the cache, as a download does. */
export function storeServerEpisode({ patient, pregnancy, ...recordLists }) {
  const records = [patient, pregnancy, ...Object.values(recordLists).flat()];
  return active.replica.storeServerRecords(records);
}

/** Sets the `failure` of the last queued operation, as the server's refusal does. */
export function failLastOperation(failure) {
  return updateQueue((replica) => ({ items: [{ ...replica.getItems().at(-1), failure }] }));
}

export function buildRejection(field, code, existingId) {
  return { status: 'rejected', errors: [{ field, code }], existingId };
}
