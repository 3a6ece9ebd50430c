import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductSummary, SearchField as CatalogField } from '@/api/generated';
import { MAXIMUM_QUERY_LENGTH, useProductSearch } from '@/hooks/use-product-search';
import { useRecentProducts } from '@/hooks/use-recent-products';
import { AccountButton } from '@/ui/account/account-button';
import { ListScreen, RowGroup, SearchField, SegmentedControl } from '@/ui/components';
import { ProductRow } from '@/ui/product-search/product-row';
import { RecentProductsHeader } from '@/ui/search/recent-products-header';
import { SearchEmptyContent } from '@/ui/search/search-empty-content';
import { SearchResultsFooter, SearchResultsHeader } from '@/ui/search/search-results';

const FILTERS = ['all', 'substance', 'tradeName'] as const;

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<CatalogField | 'all'>('all');
  const search = useProductSearch(query, filter === 'all' ? undefined : filter);
  const recentProducts = useRecentProducts();
  const isShowingRecent =
    recentProducts.length > 0 && (search.status === 'tooShort' || search.status === 'offline');

  function renderProduct({ item: product }: { item: ProductSummary }): ReactElement {
    return (
      <RowGroup>
        <ProductRow product={product} onPress={() => router.push(`/product/${product.id}`)} />
      </RowGroup>
    );
  }

  return (
    <ListScreen
      title={t('tabs.search')}
      subtitle={t('search.subtitle')}
      headerAction={<AccountButton />}
      data={isShowingRecent ? recentProducts : search.products}
      renderItem={renderProduct}
      keyExtractor={({ id }) => id}
      onEndReached={isShowingRecent ? undefined : search.fetchNextPage}
      listHeader={
        <>
          <SearchField
            label={t('medicationForm.search.label')}
            value={query}
            onChangeText={setQuery}
            maxLength={MAXIMUM_QUERY_LENGTH}
            isLoading={search.isSearching}
          />
          <SegmentedControl
            label={t('search.filterLabel')}
            options={FILTERS.map((value) => ({ value, label: t(`search.filter.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
          {isShowingRecent && <RecentProductsHeader search={search} hasQuery={query !== ''} />}
          <SearchResultsHeader search={search} />
        </>
      }
      listFooter={<SearchResultsFooter search={search} />}
      emptyContent={
        <SearchEmptyContent
          search={search}
          onAcceptSuggestion={setQuery}
          onClearFilter={filter === 'all' ? undefined : () => setFilter('all')}
        />
      }
    />
  );
}
