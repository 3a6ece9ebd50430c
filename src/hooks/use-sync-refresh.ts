import { useManualRefresh } from './use-manual-refresh';
import { useSession } from './use-session';

interface RefreshProps {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Returns the `Screen` props that make pull to refresh sync the patient's records. */
export function useSyncRefresh(): RefreshProps {
  const { sync } = useSession();
  const { isRefreshing, refresh } = useManualRefresh(() => sync.requestSync());
  return { isRefreshing, onRefresh: refresh };
}
