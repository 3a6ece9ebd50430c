import type { QueueEntry } from '@/storage/record-store';

import { useSession } from './use-session';

export type RetryResult = 'saved' | 'refused' | 'waiting';

interface RefusedEditActions {
  retryEdit: (entry: QueueEntry) => Promise<RetryResult>;
  discardEdit: (entry: QueueEntry) => Promise<void>;
}

export function useRefusedEditActions(): RefusedEditActions {
  const { records, sync } = useSession();

  return {
    async retryEdit(entry) {
      await records.retryEntry(entry);
      await sync.requestSync('edits');
      const queuedEntry = records.getQueue().find(({ sequence }) => sequence === entry.sequence);
      if (!queuedEntry) return 'saved';
      return queuedEntry.failureCode ? 'refused' : 'waiting';
    },
    async discardEdit(entry) {
      await records.discardEntry(entry);
      // The colors stay grey until they are assessed for the records that remain.
      void sync.requestSync();
    },
  };
}
