import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { RecordStore } from '@/storage/record-store';

import { useSession } from './use-session';

type RecordWrite = (records: RecordStore) => Promise<void>;

/** Runs a write to the local store, and tracks whether it is pending or failed. */
export function useRecordWrite(): UseMutationResult<void, Error, RecordWrite> {
  const { records } = useSession();
  return useMutation({ mutationFn: (write: RecordWrite) => write(records) });
}
