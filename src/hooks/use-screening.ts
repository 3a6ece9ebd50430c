import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getFailureCode } from '@/api/errors';
import type { ScreeningResult } from '@/api/generated';
import { isAlertColor } from '@/models/screening';

import { queryKeys } from './query-keys';
import { useRefetchOnFocus } from './use-refetch-on-focus';
import { useSession } from './use-session';

export type ScreeningStatus = 'empty' | 'checking' | 'offline' | 'failed' | 'accessEnded' | 'ready';

export interface Screening {
  status: ScreeningStatus;
  /** The result for exactly the current list. Defined only when `status` is "ready". */
  result: ScreeningResult | undefined;
  error: Error | null;
  refetch: () => void;
}

function getScreeningStatus(query: UseQueryResult<ScreeningResult>): ScreeningStatus {
  const { data, error, isFetching } = query;
  if (error && !isFetching) {
    const failureCode = getFailureCode(error);
    if (failureCode === 'accessEnded') return 'accessEnded';
    return failureCode === 'network' ? 'offline' : 'failed';
  }
  if (!data || error) return 'checking';
  // A refetch means that the inputs may have changed, so only a red or an orange stays visible.
  return isFetching && !isAlertColor(data.color) ? 'checking' : 'ready';
}

/** Screens `productIds` against each other and, with `patientId`, that patient's shared data. */
export function useScreening(productIds: string[], patientId?: string): Screening {
  const { api } = useSession();
  const sortedIds = [...productIds].sort();
  const hasProducts = sortedIds.length > 0;
  const queryKey = queryKeys.screening(sortedIds, patientId);
  useRefetchOnFocus(queryKey);

  const query = useQuery({
    queryKey,
    queryFn: async ({ signal }) =>
      (await api.runScreening({ body: { productIds: sortedIds, patientId }, signal })).data,
    enabled: hasProducts,
    // Returning to an earlier list screens it again, and a closed patient leaves no data behind.
    gcTime: 0,
  });
  const status = hasProducts ? getScreeningStatus(query) : 'empty';

  return {
    status,
    result: status === 'ready' ? query.data : undefined,
    error: query.error,
    refetch: () => void (hasProducts && query.refetch()),
  };
}
