import { useMemo, useSyncExternalStore } from 'react';

import type { PatientAssessments } from '@/api/generated';
import type { AlertState } from '@/models/alert-state';
import { findAssessment, getAlertState } from '@/models/assessment';
import { hasCurrentAssessments, listUnsavedInputs } from '@/storage/sync-steps';
import { assessmentsKey } from '@/storage/value-keys';

import { useSession } from './use-session';
import { useIsOnline, useStoredValue } from './use-stored-data';

/** Why the last result does not describe the profile and medications on this device. */
export type StaleReason = 'checking' | 'offline' | 'failed' | 'notSaved';

export interface Assessments {
  /** The last result received, which may be stale. */
  result: PatientAssessments | undefined;
  staleReason: StaleReason | null;
  getMedicationState: (medicationId: string) => AlertState;
}

function useStaleReason(): StaleReason | null {
  const session = useSession();
  const { records, values, sync } = session;
  const isOnline = useIsOnline();

  const subscribe = useMemo(
    () => (listener: () => void) => {
      const cleanups = [records, values, sync].map((source) => source.subscribe(listener));
      return () => cleanups.forEach((unsubscribe) => unsubscribe());
    },
    [records, values, sync],
  );

  return useSyncExternalStore(subscribe, () => {
    if (hasCurrentAssessments(session)) return null;
    if (listUnsavedInputs(records).some(({ failureCode }) => failureCode)) return 'notSaved';
    if (!isOnline) return 'offline';
    const { isSyncing, failureCode } = sync.getStatus();
    if (isSyncing) return 'checking';
    return failureCode === 'network' ? 'offline' : 'failed';
  });
}

/** The signed-in patient's colors. Every patient screen takes its badges from here. */
export function useAssessments(): Assessments {
  const result = useStoredValue(assessmentsKey);
  const staleReason = useStaleReason();

  return useMemo(
    () => ({
      result,
      staleReason,
      getMedicationState: (id) => getAlertState(findAssessment(result, id), staleReason === null),
    }),
    [result, staleReason],
  );
}
