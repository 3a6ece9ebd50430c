import { useIsFocused } from 'expo-router';
import intersection from 'lodash/intersection';
import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';

import { listRedAlerts, type RedAlert } from '@/models/red-alerts';
import type { ValueKey, ValueStore } from '@/storage/value-store';

import { useAssessments } from './use-assessments';
import { useSession } from './use-session';
import { useRecords, useStoredValue } from './use-stored-data';

const seenRedAlertsKey: ValueKey<string[]> = { name: 'seenRedAlerts', schema: z.array(z.string()) };

interface NewRedAlerts {
  alerts: RedAlert[];
  dismissAlert: (alert: RedAlert) => void;
}

function updateSeenKeys(values: ValueStore, update: (seenKeys: string[]) => string[]): void {
  const seenKeys = values.getValue(seenRedAlertsKey) ?? [];
  const keys = update(seenKeys);
  // After a failed write the alert shows again at the next launch, which is the safe outcome.
  if (!isEqual(keys, seenKeys)) values.setValue(seenRedAlertsKey, keys).catch(() => undefined);
}

function markAlertSeen(values: ValueStore, { keys }: RedAlert): void {
  updateSeenKeys(values, (seenKeys) => union(seenKeys, keys));
}

function useRedAlerts(): RedAlert[] {
  const { result } = useAssessments();
  const medications = useRecords('medications');
  return useMemo(() => listRedAlerts(medications, result), [medications, result]);
}

/** Returns the red medications that the patient has neither opened nor dismissed since. */
export function useNewRedAlerts(): NewRedAlerts {
  const { values } = useSession();
  const redAlerts = useRedAlerts();
  const seenKeys = useStoredValue(seenRedAlertsKey);

  useEffect(() => {
    // Removing the keys of a resolved alert lets it show again if it returns.
    const currentKeys = redAlerts.flatMap(({ keys }) => keys);
    updateSeenKeys(values, (keys) => intersection(keys, currentKeys));
  }, [redAlerts, values]);

  return {
    alerts: redAlerts.filter(({ keys }) => keys.some((key) => !seenKeys?.includes(key))),
    dismissAlert: (alert) => markAlertSeen(values, alert),
  };
}

/** Marks the red alert of `medicationId` as seen while the calling screen is focused. */
export function useMarkRedAlertSeen(medicationId: string | undefined): void {
  const { values } = useSession();
  const isFocused = useIsFocused();
  const alert = useRedAlerts().find(({ medication }) => medication.id === medicationId);

  useEffect(() => {
    if (isFocused && alert) markAlertSeen(values, alert);
  }, [alert, isFocused, values]);
}
