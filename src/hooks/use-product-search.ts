import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { getFailureCode } from '@/api/errors';
import type { ProductSummary, SearchField } from '@/api/generated';
import { getNextOffset } from '@/api/pagination';
import { normalizeSearchText } from '@/models/search-text';

import { queryKeys } from './query-keys';
import { useDebouncedValue } from './use-debounced-value';
import { useSession } from './use-session';
import { useIsOnline } from './use-stored-data';

const MINIMUM_QUERY_LENGTH = 2;
export const MAXIMUM_QUERY_LENGTH = 120;
const DEBOUNCE_DELAY_MS = 250;
const PAGE_SIZE = 30;

type ProductSearchStatus = 'tooShort' | 'loading' | 'offline' | 'error' | 'success';

export interface ProductSearch {
  status: ProductSearchStatus;
  /** The previous query's products stay until the next ones arrive. Empty unless `success`. */
  products: ProductSummary[];
  totalCount: number;
  /** A catalog name one typo away from a query that matched nothing. */
  suggestion: string | null;
  isSearching: boolean;
  error: unknown;
  retrySearch: () => void;
  fetchNextPage: () => void;
}

function isSearchable(query: string): boolean {
  return normalizeSearchText(query).length >= MINIMUM_QUERY_LENGTH;
}

/** Searches the catalog for `text` as it is typed, in both fields unless `field` is given. */
export function useProductSearch(text: string, field?: SearchField): ProductSearch {
  const { api } = useSession();
  const isOnline = useIsOnline();
  const typedQuery = text.trim().slice(0, MAXIMUM_QUERY_LENGTH);
  const query = useDebouncedValue(typedQuery, DEBOUNCE_DELAY_MS);

  const { data, error, isFetching, isPlaceholderData, refetch, hasNextPage, fetchNextPage } =
    useInfiniteQuery({
      queryKey: queryKeys.productSearch(query, field),
      queryFn: async ({ pageParam, signal }) => {
        const parameters = { q: query, by: field, limit: PAGE_SIZE, offset: pageParam };
        return (await api.listProducts({ query: parameters, signal })).data;
      },
      initialPageParam: 0,
      getNextPageParam: getNextOffset,
      placeholderData: keepPreviousData,
      enabled: isOnline && isSearchable(query),
    });

  const isOutdated = typedQuery !== query || isPlaceholderData;

  function getStatus(): ProductSearchStatus {
    if (!isOnline) return 'offline';
    if (!isSearchable(typedQuery)) return 'tooShort';
    if (data && isSearchable(query)) {
      // "No results" for an earlier query must not be shown as the answer to this one.
      return isOutdated && data.pages[0]?.totalCount === 0 ? 'loading' : 'success';
    }
    if (!error || isOutdated || isFetching) return 'loading';
    return getFailureCode(error) === 'network' ? 'offline' : 'error';
  }

  const status = getStatus();
  const pages = status === 'success' && data ? data.pages : [];

  return {
    status,
    products: pages.flatMap(({ items }) => items),
    totalCount: pages[0]?.totalCount ?? 0,
    suggestion: pages[0]?.suggestion ?? null,
    isSearching: status === 'loading' || (status === 'success' && (isOutdated || isFetching)),
    error,
    retrySearch: () => {
      if (isSearchable(query)) void refetch();
    },
    fetchNextPage: () => {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
  };
}
