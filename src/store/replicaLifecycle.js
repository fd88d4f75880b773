import { openReplica } from '../services/records/replica';
import { summarizeQueue } from '../services/sync/queueSummary';
import { createSyncEngine } from '../services/sync/syncEngine';
import { createSyncScheduler } from '../services/sync/syncScheduler';
import { active } from './activeReplica';
import { useRecordsStore } from './recordsStore';
import { useSyncStore } from './syncStore';

let abortController = null;

function publishReplica() {
  const { replica } = active;
  if (!replica) return;
  const { hasDownloaded } = replica.getCheckpoint();
  useSyncStore.setState({ ...summarizeQueue(replica), hasDownloaded });
  const currentEpisodes = replica.index.listCurrentEpisodes();
  useRecordsStore.setState({ isLoaded: true, currentEpisodes });
}

/** Loads the midwife's records into the stores and starts sync. A failure sets `loadError`. */
export async function startReplica({ storage, userId, apiClient, onRecords }) {
  abortController?.abort();
  abortController = new AbortController();
  const { signal } = abortController;
  useRecordsStore.setState({ loadError: null });

  let replica;
  try {
    replica = await openReplica({ storage, userId, onChange: publishReplica });
  } catch (loadError) {
    if (!signal.aborted) useRecordsStore.setState({ loadError });
    return;
  }
  if (signal.aborted) return;

  function onStatus(status) {
    if (!signal.aborted) useSyncStore.setState(status);
  }
  const runSync = createSyncEngine({ replica, apiClient, signal, onStatus, onRecords });
  const canSync = () => useSyncStore.getState().isOnline;
  const scheduler = createSyncScheduler({ runSync, canSync, signal, onStatus });
  Object.assign(active, { replica, scheduler });

  const { lastSyncedAt, lastServerTime } = replica.metadata.getValues();
  onStatus({ lastSyncedAt, lastServerTime });
  publishReplica();
  scheduler.requestSync();
}

/** Aborts sync and empties the stores at once. Resolves when the running saves are stored. */
export async function stopReplica() {
  const { replica } = active;
  abortController?.abort();
  Object.assign(active, { replica: null, scheduler: null });
  useRecordsStore.setState(useRecordsStore.getInitialState());
  useSyncStore.setState(({ isOnline }) => ({ ...useSyncStore.getInitialState(), isOnline }));
  await replica?.waitForQueueWrites();
}
