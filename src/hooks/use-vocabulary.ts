import { useQuery } from '@tanstack/react-query';

import type { VocabularyItem } from '@/api/generated';
import { fetchAllPages } from '@/api/pagination';
import { vocabularyKey } from '@/storage/value-keys';

import { queryKeys } from './query-keys';
import { useSession, useUser } from './use-session';
import { useStoredValue } from './use-stored-data';

/** Returns the vocabulary once loaded. Sync stores it for a patient; a professional fetches it. */
export function useVocabulary(): VocabularyItem[] | undefined {
  const { api } = useSession();
  const { role } = useUser();
  const storedItems = useStoredValue(vocabularyKey);
  const { data: fetchedItems } = useQuery({
    queryKey: queryKeys.vocabulary,
    queryFn: ({ signal }) => fetchAllPages((query) => api.listVocabulary({ query, signal })),
    enabled: role !== 'patient',
    staleTime: Infinity,
  });
  return storedItems ?? fetchedItems;
}
