import { useSyncExternalStore } from 'react';

import { needsReminders } from '@/models/reminders/needs-reminders';

import { useSession } from '../use-session';

export function useNeedsReminders(): boolean {
  const { records } = useSession();
  return useSyncExternalStore(records.subscribe, () =>
    records.listRecords('medications').some((medication) => needsReminders(medication, Date.now())),
  );
}
