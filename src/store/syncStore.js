import { create } from 'zustand';

import { planMerge } from '../services/sync/duplicates';
import { describeDiscardedRecords, groupPendingRecords } from '../services/sync/queueSummary';
import { planConflictResolution, planDiscard, planRetry } from '../services/sync/resolutions';
import { active, updateQueue } from './activeReplica';

export const useSyncStore = create(() => ({
  isOnline: true,
  isSyncing: false,
  /** The phone's time of the last complete sync, as an ISO instant. */
  lastSyncedAt: null,
  /** An `ApiError` or a storage error. Null after a complete sync. */
  lastError: null,
  /** The number of records with a queued operation, including those that need attention. */
  pendingCount: 0,
  /** One per refused operation; `describeFailure` in `queueSummary.js` builds them. */
  attentionItems: [],
  /** The number of queue entries that are in storage but cannot be decrypted. */
  unreadableCount: 0,
  hasDownloaded: false,
  /** `{ downloadedCount, totalCount }` while a download has more pages, else null. */
  downloadProgress: null,
  lastServerTime: null,
  /** Server time minus phone time at the last response since the app started. */
  clockOffsetMs: 0,
}));

/** Syncs even when the phone reports no connection. A failure sets `lastError` and resolves. */
export const syncNow = async () => active.scheduler?.syncNow();

/** Returns `[{ patientId, patient, records: [{ recordType, recordId, record, savedAt }] }]`. */
export const listPendingRecords = () => (active.replica ? groupPendingRecords(active.replica) : []);

/** Returns the records that `discardItem(itemId)` affects, in the form of `listPendingRecords`. */
export function listRecordsToDiscard(itemId) {
  const item = active.replica?.getItem(itemId);
  return item ? describeDiscardedRecords(active.replica, item) : [];
}

/** Does nothing when the item no longer needs attention, as after a second press. */
function updateFailedItem(itemId, planEntry) {
  return updateQueue((replica) => {
    const item = replica.getItem(itemId);
    return item?.failure ? planEntry(item, replica) : {};
  });
}

export const retryItem = (itemId) => updateFailedItem(itemId, planRetry);

export const discardItem = (itemId) => updateFailedItem(itemId, planDiscard);

/**
 * `choices` maps each conflicting field to `local` or `server`; one blood pressure field decides
 * both. A session needs `reason`, which is used when the operation has none of its own.
 */
export const resolveConflict = (itemId, choices, reason) =>
  updateFailedItem(itemId, (item) => planConflictResolution(item, choices, reason));

export const confirmDuplicate = (itemId) => updateFailedItem(itemId, planMerge);
