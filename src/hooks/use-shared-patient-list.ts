import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import type { SharedPatientSummary } from '@/api/generated';
import { getNextOffset } from '@/api/pagination';
import { getExpiryCheckDelay, hasAccessExpired } from '@/models/patient-access';

import { queryKeys } from './query-keys';
import { useDebouncedValue } from './use-debounced-value';
import { usePagedList, type PagedList } from './use-paged-list';
import { useRefetchOnFocus } from './use-refetch-on-focus';
import { useSession } from './use-session';

const DEBOUNCE_DELAY_MS = 250;
const PAGE_SIZE = 30;

export interface SharedPatientList extends PagedList<SharedPatientSummary> {
  /** True while `items` still answers an earlier search text. */
  isSearching: boolean;
}

export function useSharedPatientList(searchText: string): SharedPatientList {
  const { api } = useSession();
  const q = useDebouncedValue(searchText.trim(), DEBOUNCE_DELAY_MS);

  const query = useInfiniteQuery({
    queryKey: queryKeys.sharedPatientList(q),
    queryFn: async ({ pageParam: offset, signal }) =>
      (await api.listPatients({ query: { q, limit: PAGE_SIZE, offset }, signal })).data,
    initialPageParam: 0,
    getNextPageParam: getNextOffset,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      getExpiryCheckDelay(state.data?.pages.flatMap(({ items }) => items) ?? [], Date.now()),
    gcTime: 0,
  });
  useRefetchOnFocus(queryKeys.sharedPatientLists);
  const list = usePagedList(query);

  return {
    ...list,
    // Without an answer from the server, the device's clock decides.
    items: list.items?.filter(
      (item) => !(query.error && hasAccessExpired(item, query.errorUpdatedAt)),
    ),
    isSearching: q !== searchText.trim() || query.isPlaceholderData,
  };
}
