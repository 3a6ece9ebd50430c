import { useState } from 'react';

export interface ManualRefresh {
  /** True only during a refresh that the user started, so background refetches show no spinner. */
  isRefreshing: boolean;
  refresh: () => void;
}

export function useManualRefresh(refetch: () => Promise<unknown>): ManualRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, refresh };
}
