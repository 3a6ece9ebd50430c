import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { GrantRequest, GrantResponse, ProfessionalSummary } from '@/api/generated';
import { fetchAllPages } from '@/api/pagination';

import { queryKeys } from './query-keys';
import { useSession } from './use-session';

/** The patient's grants: active ones first, then ended ones, each latest first. */
export function useGrants(): UseQueryResult<GrantResponse[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.grants,
    queryFn: ({ signal }) => fetchAllPages((query) => api.listGrants({ query, signal })),
  });
}

/** A mutation, because the lookup is rate limited and must never refetch by itself. */
export function useFindProfessional(): UseMutationResult<ProfessionalSummary, Error, string> {
  const { api } = useSession();
  return useMutation({
    mutationFn: async (licenceNo) => (await api.findProfessional({ query: { licenceNo } })).data,
  });
}

/** Creates, changes or revokes the grant `id`. The list changes only after the server confirms. */
export function useSaveGrant(id: string): UseMutationResult<GrantResponse, Error, GrantRequest> {
  const { api } = useSession();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (body) => (await api.saveGrant({ path: { id }, body })).data,
    onSuccess: (grant) => {
      queryClient.setQueryData<GrantResponse[]>(
        queryKeys.grants,
        (grants) => grants && [grant, ...grants.filter((other) => other.id !== id)],
      );
    },
    // A failed request can still have been stored, or have met another device's change.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.grants }),
  });
}
