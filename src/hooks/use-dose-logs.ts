import { useSyncExternalStore } from 'react';

import type { DoseLog } from '@/models/records';
import { getLogRange, type TimeRange } from '@/models/schedule';

import { useSession } from './use-session';

/** Returns the logs that `listDoses` needs for the doses in `range`. */
export function useDoseLogs(range: TimeRange): DoseLog[] {
  const { records } = useSession();
  return useSyncExternalStore(records.subscribe, () => records.listDoseLogs(getLogRange(range)));
}
