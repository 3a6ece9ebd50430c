import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '@/api/errors';
import { useFailureMessage } from '@/hooks/use-failure-message';
import type { ManualRefresh } from '@/hooks/use-manual-refresh';
import { Banner, ErrorState, OfflineState, SkeletonList } from '@/ui/components';

export interface LoadProps extends ManualRefresh {
  error: Error | null;
}

/** Stands in for data that has not arrived: a skeleton, or the failure with a retry. */
export function LoadState({ error, isRefreshing, refresh }: LoadProps): ReactElement {
  const { t } = useTranslation();
  const describeFailure = useFailureMessage();
  const retryProps = { onRetry: refresh, isRetrying: isRefreshing };

  if (!error) return <SkeletonList />;
  const code = getFailureCode(error);
  if (code === 'network') {
    return <OfflineState {...retryProps} message={t('patients.offlineMessage')} />;
  }
  return (
    <ErrorState
      {...retryProps}
      message={code === 'unexpected' ? undefined : describeFailure(error)}
    />
  );
}

/** Marks data that stays on screen after a failed refetch. */
export function RefreshFailureBanner({ error, refresh }: LoadProps): ReactElement | null {
  const { t } = useTranslation();
  const describeFailure = useFailureMessage();
  if (!error) return null;

  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      title={t('patients.outdated')}
      message={describeFailure(error)}
      action={{ label: t('common.retry'), onPress: refresh }}
    />
  );
}
