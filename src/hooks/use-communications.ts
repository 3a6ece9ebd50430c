import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { zCommunicationResponse } from '@/api/generated/zod.gen';
import { fetchAllPages } from '@/api/pagination';
import { isUnread, type Communication } from '@/models/communications';
import type { RecordStore } from '@/storage/record-store';
import type { ValueKey } from '@/storage/value-store';

import { queryKeys } from './query-keys';
import { useSession } from './use-session';
import { useStoredValue } from './use-stored-data';

const communicationsKey: ValueKey<Communication[]> = {
  name: 'communications',
  schema: z.array(zCommunicationResponse),
};

interface Communications {
  /** The last response, latest first, which is also available offline. */
  communications: Communication[] | undefined;
  query: UseQueryResult<Communication[]>;
}

export function useCommunications(): Communications {
  const { api, values } = useSession();
  const communications = useStoredValue(communicationsKey);
  const query = useQuery({
    queryKey: queryKeys.communications,
    queryFn: async ({ signal }) => {
      const items = await fetchAllPages((range) =>
        api.listCommunications({ query: range, signal }),
      );
      await values.setValue(communicationsKey, items);
      return items;
    },
  });
  return { communications, query };
}

async function refetchCommunications(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would accept a first response that was read before the change.
  await queryClient.cancelQueries({ queryKey: queryKeys.communications });
  await queryClient.invalidateQueries({ queryKey: queryKeys.communications });
}

function countMedicationEdits(records: RecordStore): number {
  return records.getQueue().filter(({ collection }) => collection === 'medications').length;
}

/** Medications decide which communications apply, and the editing device gets no live event. */
export function useRefetchAfterMedicationSync(): void {
  const { records } = useSession();
  const queryClient = useQueryClient();

  useEffect(() => {
    let previousEditCount = countMedicationEdits(records);
    return records.subscribe(() => {
      const editCount = countMedicationEdits(records);
      if (editCount < previousEditCount) void refetchCommunications(queryClient);
      previousEditCount = editCount;
    });
  }, [records, queryClient]);
}

/** For the tab layouts, which stay mounted and so keep the list current for every screen. */
export function useUnreadCount(): number {
  return useCommunications().communications?.filter(isUnread).length ?? 0;
}

export function useMarkCommunicationRead(): UseMutationResult<unknown, Error, string> {
  const { api } = useSession();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (id: string) => api.markCommunicationRead({ path: { id } }),
    // A 404 means that the communication was withdrawn, which also changes the list.
    onSettled: () => refetchCommunications(queryClient),
  });
}
