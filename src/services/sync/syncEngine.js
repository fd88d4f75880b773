import { createSyncApi } from '../../api/syncApi';
import { createDownloader } from './download';
import { createUploader } from './upload';

/**
 * Returns `runSync()` for one user's replica and client. Callers must not run two at once.
 * `onStatus` receives changed fields of the sync store, and `onRecords` the downloaded records.
 */
export function createSyncEngine({ replica, apiClient, signal, onStatus, onRecords }) {
  let serverClock;
  let downloadedCount = 0;

  function handleServerTime(lastServerTime) {
    serverClock = { lastServerTime, clockOffsetMs: Date.parse(lastServerTime) - Date.now() };
    onStatus(serverClock);
  }

  function handlePage({ records, remainingCount, hasMore }) {
    downloadedCount = hasMore ? downloadedCount + records.length : 0;
    const totalCount = downloadedCount + remainingCount;
    onStatus({
      hasDownloaded: replica.getCheckpoint().hasDownloaded,
      downloadProgress: hasMore ? { downloadedCount, totalCount } : null,
    });
    onRecords(records);
  }

  const syncApi = createSyncApi({ apiClient, signal, onServerTime: handleServerTime });
  const { downloadFirstPage, downloadAllPages } = createDownloader(replica, syncApi, handlePage);
  const uploadQueue = createUploader(replica, syncApi);

  return async function runSync() {
    // The first page shows a new epoch, whose replay must precede the pending operations.
    const hasMorePages = await downloadFirstPage();
    let needsDownload = (await uploadQueue()) || hasMorePages;
    while (needsDownload) {
      await downloadAllPages();
      needsDownload = await uploadQueue();
    }

    const lastSyncedAt = new Date().toISOString();
    const epochCursor = replica.getCheckpoint().cursor;
    await replica.history.removeExpiredItems(serverClock.lastServerTime);
    await replica.metadata.updateValues({
      lastServerTime: serverClock.lastServerTime,
      lastSyncedAt,
      epochCursor,
    });
    onStatus({ lastSyncedAt });
  };
}
