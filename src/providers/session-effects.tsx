import { useCallback } from 'react';

import { useAccountSync } from '@/hooks/use-account-sync';
import { useResumeEffect } from '@/hooks/use-app-activity';
import { useRefetchAfterMedicationSync } from '@/hooks/use-communications';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { useSession } from '@/hooks/use-session';

/** The background work of every signed-in user. */
export function SessionEffects(): null {
  useAccountSync();
  useLiveUpdates();
  return null;
}

/** The background work of an active patient. */
export function PatientEffects(): null {
  const { sync } = useSession();
  useResumeEffect(useCallback(() => void sync.requestSync(), [sync]));
  useRefetchAfterMedicationSync();
  return null;
}
