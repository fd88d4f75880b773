import { createMutex } from '../createMutex';

const SYNC_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Exponential backoff. The jitter spreads the phones that one outage disconnected together. */
function getRetryDelayMs(failureCount, error) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.max(delayMs * (0.5 + Math.random() / 2), (error.retryAfterSec ?? 0) * 1000);
}

/** Runs one sync at a time, and schedules the next one until `signal` aborts. */
export function createSyncScheduler({ runSync, canSync, signal, onStatus }) {
  const runExclusive = createMutex();
  let queuedRun = null;
  let failureCount = 0;
  let timer;
  signal.addEventListener('abort', () => clearTimeout(timer));

  async function runAndReschedule() {
    queuedRun = null;
    clearTimeout(timer);
    if (signal.aborted) return;

    onStatus({ isSyncing: true });
    let lastError = null;
    try {
      await runSync();
      failureCount = 0;
    } catch (error) {
      lastError = error;
      failureCount += 1;
    }
    if (signal.aborted) return;
    onStatus({ isSyncing: false, lastError });
    const delayMs = lastError ? getRetryDelayMs(failureCount, lastError) : SYNC_INTERVAL_MS;
    timer = setTimeout(requestSync, delayMs);
  }

  /** Calls during a running sync share one later run, since the running one may miss their data. */
  function syncNow() {
    queuedRun ??= runExclusive(runAndReschedule);
    return queuedRun;
  }

  function requestSync() {
    if (canSync()) syncNow();
  }

  return { syncNow, requestSync };
}
