import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFailureMessage } from '@/hooks/use-failure-message';
import type { ProductSearch } from '@/hooks/use-product-search';
import { Banner, SkeletonList, Text } from '@/ui/components';
import { colors } from '@/ui/tokens';

export function SearchResultsHeader({ search }: { search: ProductSearch }): ReactElement | null {
  const { t } = useTranslation();
  if (search.totalCount === 0) return null;

  return (
    <Text aria-live="polite" variant="caption" color={colors.textSecondary}>
      {t('search.resultCount', { count: search.totalCount })}
    </Text>
  );
}

/** Stands for the pages that are not loaded yet. */
export function SearchResultsFooter({ search }: { search: ProductSearch }): ReactElement | null {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  if (search.products.length >= search.totalCount) return null;
  if (!search.error || search.isSearching) return <SkeletonList rowCount={1} />;

  return (
    <Banner
      tone="error"
      message={getFailureMessage(search.error)}
      action={{ label: t('common.retry'), onPress: search.fetchNextPage }}
    />
  );
}
