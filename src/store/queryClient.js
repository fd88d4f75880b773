import { onlineManager, QueryClient } from '@tanstack/react-query';

import { useAuthStore } from './authStore';
import { useSyncStore } from './syncStore';

const RETRY_INTERVAL_MS = 10_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure is shown at once, and the request is repeated until it succeeds.
    queries: { retry: false, refetchInterval: ({ state }) => state.error && RETRY_INTERVAL_MS },
  },
});

/** Refetches the displayed queries whose key starts with `queryKey`, or all of them without one. */
export async function refreshQueries(queryKey) {
  // Invalidation alone would reuse a running first fetch, whose response may predate the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

function getAccessScope({ account }) {
  return [account?.user.id, account?.user.facilityId, account?.user.role].join();
}

useAuthStore.subscribe((state, previousState) => {
  if (getAccessScope(state) !== getAccessScope(previousState)) queryClient.clear();
});

onlineManager.setEventListener((setOnline) => {
  setOnline(useSyncStore.getState().isOnline);
  return useSyncStore.subscribe((state) => setOnline(state.isOnline));
});
