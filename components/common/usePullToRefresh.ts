import { useState } from 'react';

interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Props for a list or RefreshControl. The spinner shows for a pull, not for a background refresh. */
export function usePullToRefresh(refresh: () => unknown): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  }

  return { refreshing, onRefresh };
}
