import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { CollectionName, RecordTypes } from '@/models/records';
import type { QueueEntry } from '@/storage/record-store';
import type { SyncStatus } from '@/storage/sync-engine';
import { lastSyncedAtKey } from '@/storage/value-keys';
import type { ValueKey } from '@/storage/value-store';

import { useSession } from './use-session';

export function useRecords<Name extends CollectionName>(name: Name): RecordTypes[Name][] {
  const { records } = useSession();
  return useSyncExternalStore(records.subscribe, () => records.listRecords(name));
}

export function useRecord<Name extends CollectionName>(
  name: Name,
  id: string,
): RecordTypes[Name] | undefined {
  const { records } = useSession();
  return useSyncExternalStore(records.subscribe, () => records.getRecord(name, id));
}

export function useQueue(): QueueEntry[] {
  const { records } = useSession();
  return useSyncExternalStore(records.subscribe, () => records.getQueue());
}

export function useStoredValue<Value>(key: ValueKey<Value>): Value | undefined {
  const { values } = useSession();
  return useSyncExternalStore(values.subscribe, () => values.getValue(key));
}

export function useSyncStatus(): SyncStatus {
  const { sync } = useSession();
  return useSyncExternalStore(sync.subscribe, () => sync.getStatus());
}

/** Until this is true, an empty collection means "not loaded yet", not "none". */
export function useHasSynced(): boolean {
  return useStoredValue(lastSyncedAtKey) !== undefined;
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
