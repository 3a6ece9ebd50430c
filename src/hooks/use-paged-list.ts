import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';

import type { Page } from '@/api/pagination';

import { useManualRefresh, type ManualRefresh } from './use-manual-refresh';

export interface PagedList<Item> extends ManualRefresh {
  /** Undefined until the first page arrives. */
  items: Item[] | undefined;
  totalCount: number;
  error: Error | null;
  isFetchingNextPage: boolean;
  fetchNextPage: () => void;
}

export function usePagedList<Item extends { id: string }>(
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>,
): PagedList<Item> {
  const { data, error, hasNextPage, isFetching, isFetchingNextPage } = query;

  return {
    ...useManualRefresh(query.refetch),
    // An insertion between two requests shifts the offsets, so a page can repeat an item.
    items:
      data &&
      uniqBy(
        data.pages.flatMap(({ items }) => items),
        'id',
      ),
    totalCount: data?.pages[0]?.totalCount ?? 0,
    error,
    isFetchingNextPage,
    fetchNextPage: () => {
      if (hasNextPage && !isFetching && !error) void query.fetchNextPage();
    },
  };
}
