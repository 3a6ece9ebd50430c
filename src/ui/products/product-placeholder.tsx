import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isPermanentFailure } from '@/api/errors';
import type { ProductDetailQuery } from '@/hooks/use-product-detail';
import { ErrorState } from '@/ui/components';
import { LoadState } from '@/ui/loading/load-state';

import { ProductSkeleton } from './product-skeleton';

/** Renders a product query that has neither a stored copy nor a response. */
export function ProductPlaceholder({ query }: { query: ProductDetailQuery }): ReactElement {
  const { t } = useTranslation();
  const { error, isFetching, refetch } = query;

  if (!error) return <ProductSkeleton />;
  if (isPermanentFailure(error)) {
    return <ErrorState title={t('products.notFound')} message={t('products.notFoundMessage')} />;
  }
  return (
    <LoadState
      error={error}
      isRefreshing={isFetching}
      refresh={refetch}
      offlineMessage={t('products.offlineMessage')}
    />
  );
}
