import {
  focusManager,
  partialMatchKey,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { LiveSocket, type LiveMessageType } from '@/api/live-socket';
import { getHomeArea } from '@/models/home-area';
import { useServices } from '@/providers/services-provider';

import { queryKeys } from './query-keys';
import { useSession, useUser } from './use-session';
import { useIsOnline } from './use-stored-data';

const BURST_WINDOW_MS = 200;

const PATIENT_DATA_KEYS = [queryKeys.sharedPatients, queryKeys.screenings, queryKeys.prescriptions];

const OUTDATED_KEYS: Record<LiveMessageType, QueryKey[]> = {
  // The empty key matches every query.
  ready: [[]],
  account: [queryKeys.account],
  // The medication list decides which communications apply.
  records: [queryKeys.doseHistories, queryKeys.screenings, queryKeys.communications],
  grants: [queryKeys.grants],
  sharedPatients: PATIENT_DATA_KEYS,
  prescriptions: [queryKeys.prescriptions],
  catalog: [queryKeys.catalog, ...PATIENT_DATA_KEYS],
  communications: [queryKeys.communications],
};

/** Refetches what the server reports as changed, while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const { apiUrl } = useServices();
  const { authentication, sync } = useSession();
  const isPatient = getHomeArea(useUser()) === 'patient';
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  const refetchOutdatedData = useEffectEvent(async (types: LiveMessageType[]) => {
    if (isPatient && types.includes('catalog')) void sync.requestSync('catalog');
    else if (isPatient && (types.includes('records') || types.includes('ready'))) {
      void sync.requestSync('records');
    }

    const keys = types.flatMap((type) => OUTDATED_KEYS[type]);
    const predicate = ({ queryKey }: { queryKey: QueryKey }): boolean =>
      keys.some((key) => partialMatchKey(queryKey, key));
    // Invalidation alone would accept a first response that was read before the change.
    await queryClient.cancelQueries({ predicate, type: 'active' });
    await queryClient.invalidateQueries({ predicate });
  });

  useEffect(() => {
    if (!isOnline || !isFocused) return;

    const pendingTypes: LiveMessageType[] = [];
    const flushPendingTypes = throttle(
      () => void refetchOutdatedData(pendingTypes.splice(0)),
      BURST_WINDOW_MS,
      { leading: false },
    );
    const socket = new LiveSocket({
      apiUrl,
      authentication,
      onMessage: (type) => {
        pendingTypes.push(type);
        flushPendingTypes();
      },
    });
    socket.open();

    return () => {
      socket.close();
      flushPendingTypes.cancel();
    };
  }, [apiUrl, authentication, isOnline, isFocused]);
}
