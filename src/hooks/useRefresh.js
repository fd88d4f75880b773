import { useState } from 'react';

/** Returns the pull-to-refresh props that show progress while the async `refreshData` runs. */
export function useRefresh(refreshData) {
  const [refreshing, setRefreshing] = useState(false);

  async function handleRefresh() {
    setRefreshing(true);
    try {
      await refreshData();
    } finally {
      setRefreshing(false);
    }
  }

  return { refreshing, onRefresh: handleRefresh };
}
