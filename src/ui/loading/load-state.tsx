import type { ReactElement } from 'react';

import { getFailureCode } from '@/api/errors';
import { useFailureMessage } from '@/hooks/use-failure-message';
import type { ManualRefresh } from '@/hooks/use-manual-refresh';
import { ErrorState, OfflineState, SkeletonList } from '@/ui/components';

export interface LoadProps extends ManualRefresh {
  error: unknown;
}

/** Renders a query that has no data: a skeleton, or the failure with a retry. */
export function LoadState({
  error,
  isRefreshing,
  refresh,
  offlineMessage,
}: LoadProps & { offlineMessage?: string }): ReactElement {
  const getFailureMessage = useFailureMessage();
  const retryProps = { onRetry: refresh, isRetrying: isRefreshing };

  if (!error) return <SkeletonList />;
  const code = getFailureCode(error);
  if (code === 'network') return <OfflineState {...retryProps} message={offlineMessage} />;
  // The message for `unexpected` would repeat the title.
  const message = code === 'unexpected' ? undefined : getFailureMessage(error);
  return <ErrorState {...retryProps} message={message} />;
}
