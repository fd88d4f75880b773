/** The signed-in midwife's `replica` and its sync `scheduler`. Both are null until it is loaded. */
export const active = { replica: null, scheduler: null };

/** Commits the entry that `planEntry(replica)` returns, and then requests a sync. */
export async function updateQueue(planEntry) {
  const { replica, scheduler } = active;
  if (!replica) throw new Error('records are not loaded');
  await replica.updateQueue(() => planEntry(replica));
  scheduler.requestSync();
}
