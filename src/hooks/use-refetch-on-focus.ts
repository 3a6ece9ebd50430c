import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Refetches `queryKey` when the screen regains focus. A screen under another stays mounted. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  const refetch = useEffectEvent(() => {
    // The first focus coincides with the query's first request.
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  });

  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation]);
}
