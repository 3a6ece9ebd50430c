import { useMemo } from 'react';

import type { FailureCode } from '@/api/errors';
import {
  getSyncState,
  groupUnsavedEdits,
  type SyncState,
  type UnsavedEdits,
} from '@/models/unsaved-edits';
import type { QueueEntry } from '@/storage/record-store';
import { lastSyncedAtKey } from '@/storage/value-keys';

import { useIsOnline, useQueue, useStoredValue, useSyncStatus } from './use-stored-data';

export interface SyncSummary extends UnsavedEdits<QueueEntry> {
  state: SyncState;
  unsavedCount: number;
  failureCode: FailureCode | null;
  lastSyncedAt: number | undefined;
}

export function useSyncSummary(): SyncSummary {
  const queue = useQueue();
  const isOnline = useIsOnline();
  const { failureCode } = useSyncStatus();
  const lastSyncedAt = useStoredValue(lastSyncedAtKey);
  const edits = useMemo(() => groupUnsavedEdits(queue), [queue]);

  return {
    ...edits,
    state: getSyncState({ edits, isOnline, failureCode, hasSynced: lastSyncedAt !== undefined }),
    unsavedCount: edits.refused.length + edits.waiting.length,
    failureCode,
    lastSyncedAt,
  };
}
