import { createSyncScheduler } from './syncScheduler';

let runSync, canSync, abortController, scheduler;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  runSync = jest.fn();
  canSync = jest.fn(() => true);
  abortController = new AbortController();
  const { signal } = abortController;
  scheduler = createSyncScheduler({ runSync, canSync, signal, onStatus: jest.fn() });
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Syncs, lets `durationSec` pass, and returns the start time of each run in seconds. */
async function listRunTimes(durationSec, error) {
  const startMs = Date.now();
  const times = [];
  runSync.mockImplementation(() => {
    times.push((Date.now() - startMs) / 1000);
    if (error) throw error;
  });
  await scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(durationSec * 1000);
  return times;
}

test('a successful sync repeats every minute', async () => {
  expect(await listRunTimes(120)).toEqual([0, 60, 120]);
});

test('the delay doubles after each failure', async () => {
  expect(await listRunTimes(30, new Error('failed'))).toEqual([0, 2, 6, 14, 30]);
});

test("a retry waits for the server's Retry-After", async () => {
  expect(await listRunTimes(45, { retryAfterSec: 45 })).toEqual([0, 45]);
});

test('no scheduled sync runs while offline', async () => {
  canSync.mockReturnValue(false);

  expect(await listRunTimes(120)).toEqual([0]);
});

test('requests during a running sync share one later run', async () => {
  runSync.mockImplementationOnce(() => [1, 2, 3].forEach(scheduler.requestSync));

  await scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(0);

  expect(runSync).toHaveBeenCalledTimes(2);
});

test('an abort cancels the scheduled sync', async () => {
  await scheduler.syncNow();

  abortController.abort();

  expect(jest.getTimerCount()).toBe(0);
});
