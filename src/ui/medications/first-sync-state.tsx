import type { ReactElement } from 'react';

import { useSession } from '@/hooks/use-session';
import { useIsOnline, useSyncStatus } from '@/hooks/use-stored-data';
import { ErrorState, OfflineState, SkeletonList } from '@/ui/components';

/** Stands in for records that this device has not received yet. */
export function FirstSyncState(): ReactElement {
  const { sync } = useSession();
  const { isSyncing, failureCode } = useSyncStatus();
  const isOnline = useIsOnline();
  const retryProps = { onRetry: () => void sync.requestSync(), isRetrying: isSyncing };

  if (!isOnline || failureCode === 'network') return <OfflineState {...retryProps} />;
  return failureCode ? <ErrorState {...retryProps} /> : <SkeletonList rowCount={4} />;
}
