import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode, isPermanentFailure } from '@/api/errors';
import { useFailureMessage } from '@/hooks/use-failure-message';
import type { ProductDetailQuery } from '@/hooks/use-product-detail';
import { ErrorState, OfflineState, SkeletonList } from '@/ui/components';

/** Stands in for a product that has neither a stored copy nor a response. */
export function ProductPlaceholder({ query }: { query: ProductDetailQuery }): ReactElement {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  const { error, refetch } = query;

  if (!error) return <SkeletonList rowCount={4} />;
  if (getFailureCode(error) === 'network') {
    return <OfflineState message={t('products.offlineMessage')} onRetry={refetch} />;
  }
  if (isPermanentFailure(error)) {
    return <ErrorState title={t('products.notFound')} message={t('products.notFoundMessage')} />;
  }
  return <ErrorState message={getFailureMessage(error)} onRetry={refetch} />;
}
