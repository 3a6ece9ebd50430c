import { usePathname } from 'expo-router';
import intersection from 'lodash/intersection';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { useCallback, useEffect, useMemo } from 'react';
import { z } from 'zod';

import { listRedAlerts, type RedAlert } from '@/models/red-alerts';
import type { ValueKey } from '@/storage/value-store';

import { useAssessments } from './use-assessments';
import { useSession } from './use-session';
import { useRecords, useStoredValue } from './use-stored-data';

const seenRedAlertsKey: ValueKey<string[]> = { name: 'seenRedAlerts', schema: z.array(z.string()) };

interface NewRedAlerts {
  alerts: RedAlert[];
  dismissAlert: (alert: RedAlert) => void;
}

/** Returns the red medications that the patient has neither opened nor dismissed since. */
export function useNewRedAlerts(): NewRedAlerts {
  const { values } = useSession();
  const { result } = useAssessments();
  const medications = useRecords('medications');
  const seenKeys = useStoredValue(seenRedAlertsKey);
  const pathname = usePathname();
  const redAlerts = useMemo(() => listRedAlerts(medications, result), [medications, result]);
  const alerts = redAlerts.filter(({ keys }) => keys.some((key) => !seenKeys?.includes(key)));
  const openedAlert = alerts.find(({ medication }) => pathname === `/medication/${medication.id}`);

  const storeSeenKeys = useCallback(
    // After a failed write the alert shows again at the next launch, which is the safe outcome.
    (keys: string[]) => void values.setValue(seenRedAlertsKey, keys).catch(() => undefined),
    [values],
  );
  const dismissAlert = useCallback(
    ({ keys }: RedAlert) => storeSeenKeys(union(seenKeys, keys)),
    [seenKeys, storeSeenKeys],
  );

  useEffect(() => {
    // Forgetting a resolved alert lets it show again if it returns.
    const currentKeys = redAlerts.flatMap(({ keys }) => keys);
    const keys = union(intersection(seenKeys, currentKeys), openedAlert?.keys);
    if (xor(keys, seenKeys).length > 0) storeSeenKeys(keys);
  }, [openedAlert, redAlerts, seenKeys, storeSeenKeys]);

  return { alerts, dismissAlert };
}
