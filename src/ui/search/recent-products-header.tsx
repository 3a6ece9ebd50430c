import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductSearch } from '@/hooks/use-product-search';
import { Banner, SectionHeading } from '@/ui/components';

interface RecentProductsHeaderProps {
  search: ProductSearch;
  hasQuery: boolean;
}

/** Says why recently viewed products are listed in place of results. */
export function RecentProductsHeader({
  search,
  hasQuery,
}: RecentProductsHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {search.status === 'offline' && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('safety.connectToCheck')}
          message={t('search.recentOffline')}
          action={hasQuery ? { label: t('common.retry'), onPress: search.retrySearch } : undefined}
        />
      )}
      {search.status === 'tooShort' && hasQuery && <Banner message={t('search.prompt')} />}
      <SectionHeading title={t('search.recent')} />
    </>
  );
}
