import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PrescriptionResponse, PrescriptionSummary } from '@/api/generated';
import { getNextOffset } from '@/api/pagination';

import { queryKeys } from './query-keys';
import { usePagedList, type PagedList } from './use-paged-list';
import { useRefetchOnFocus } from './use-refetch-on-focus';
import { useSession } from './use-session';

const PAGE_SIZE = 30;

/** Lists the user's prescriptions, latest first: all of them, or those for `patientId`. */
export function usePrescriptionList(patientId?: string): PagedList<PrescriptionSummary> {
  const { api } = useSession();
  const queryKey = queryKeys.prescriptionList(patientId);
  useRefetchOnFocus(queryKey);

  return usePagedList(
    useInfiniteQuery({
      queryKey,
      queryFn: async ({ pageParam: offset, signal }) => {
        const query = { patientId, limit: PAGE_SIZE, offset };
        return (await api.listPrescriptions({ query, signal })).data;
      },
      initialPageParam: 0,
      getNextPageParam: getNextOffset,
      gcTime: 0,
    }),
  );
}

/** With `isNew`, nothing is requested until the first save has put the draft in the cache. */
export function usePrescription(id: string, isNew: boolean): UseQueryResult<PrescriptionResponse> {
  const { api } = useSession();
  const queryKey = queryKeys.prescription(id);
  useRefetchOnFocus(queryKey);

  return useQuery({
    queryKey,
    queryFn: async ({ signal }) => (await api.getPrescription({ path: { id }, signal })).data,
    enabled: ({ state }) => !isNew || state.data !== undefined,
    gcTime: 0,
  });
}
