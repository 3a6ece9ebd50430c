import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '@/api/errors';
import { ErrorState, OfflineState, SkeletonList } from '@/ui/components';

/** The loading, offline or error state of a grants `query` that has no data. */
export function GrantsPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  const retryProps = { isRetrying: query.isFetching, onRetry: () => void query.refetch() };

  if (!query.isError) return <SkeletonList rowCount={3} />;
  if (getFailureCode(query.error) !== 'network') return <ErrorState {...retryProps} />;
  return <OfflineState {...retryProps} message={t('sharing.needsNetwork')} />;
}
