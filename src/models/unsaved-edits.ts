import partition from 'lodash/partition';

import { isDeleted, type DoseLog } from './records';

interface Edit {
  record: { id: string };
  failureCode?: string;
}

export interface UnsavedEdits<Entry> {
  /** Refused by the server. They stay until the user retries, replaces or discards them. */
  refused: Entry[];
  /** Sent at the next sync. */
  waiting: Entry[];
}

/** Keeps the latest edit of each record in `queue`, since it contains the earlier ones. */
export function groupUnsavedEdits<Entry extends Edit>(queue: Entry[]): UnsavedEdits<Entry> {
  const latestEdits = new Map(queue.map((entry) => [entry.record.id, entry]));
  const [refused, waiting] = partition([...latestEdits.values()], ({ failureCode }) =>
    Boolean(failureCode),
  );
  return { refused, waiting };
}

export type SyncState = 'refused' | 'offline' | 'failed' | 'syncing' | 'synced';

interface SyncConditions {
  edits: UnsavedEdits<unknown>;
  isOnline: boolean;
  hasSynced: boolean;
  failureCode: string | null;
}

/** Returns the state that most needs the user's attention. */
export function getSyncState({
  edits,
  isOnline,
  hasSynced,
  failureCode,
}: SyncConditions): SyncState {
  if (edits.refused.length > 0) return 'refused';
  if (!isOnline) return 'offline';
  if (failureCode) return 'failed';
  return edits.waiting.length > 0 || !hasSynced ? 'syncing' : 'synced';
}

export type DoseAction = 'taken' | 'skipped' | 'missed' | 'snoozed' | 'undone';

/** Returns what the user did to produce `log`. */
export function getDoseAction(log: DoseLog): DoseAction {
  if (isDeleted(log)) return 'undone';
  if (log.status !== 'pending') return log.status;
  return log.snoozedUntil ? 'snoozed' : 'undone';
}
