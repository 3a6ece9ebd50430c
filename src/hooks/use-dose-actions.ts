import { randomUUID } from 'expo-crypto';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateText } from '@/i18n';
import { getMedicationName, type Medication } from '@/models/records';
import {
  createAsNeededDose,
  createDoseLog,
  createUndoLog,
  SNOOZE_MINUTES,
  type Dose,
  type DoseAction,
  type DoseLogFields,
} from '@/models/schedule';
import { useServices } from '@/providers/services-provider';
import { useToast } from '@/ui/components';

import { useSession } from './use-session';

// A recorded card collapses, which can move another medicine's button under a second tap.
const DOUBLE_TAP_INTERVAL_MS = 400;

export interface DoseActions {
  /** `actionTime` defaults to the current time. */
  logDoses: (doses: Dose[], action: DoseAction, actionTime?: number) => void;
  logAsNeededDose: (medication: Medication) => void;
}

/** Logs doses on the device, and reports the result in a toast. Nothing waits for the network. */
export function useDoseActions(): DoseActions {
  const { t } = useTranslation();
  const { records } = useSession();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const isLocked = useRef(false);

  return useMemo<DoseActions>(() => {
    async function saveLogs(logs: DoseLogFields[]): Promise<boolean> {
      try {
        await Promise.all(logs.map((log) => records.saveRecord('doseLogs', log)));
        return true;
      } catch {
        haptics.playFeedback('warning');
        showToast({ message: t('today.toast.failed') });
        return false;
      }
    }

    function createMessage([dose, ...otherDoses]: Dose[], action: DoseAction): string {
      if (!dose || otherDoses.length > 0) return t('today.toast.allTaken');
      const name = isolateText(getMedicationName(dose.medication));
      return t(`today.toast.${action}`, { name, minutes: SNOOZE_MINUTES });
    }

    async function logDoses(doses: Dose[], action: DoseAction, actionTime: number): Promise<void> {
      if (isLocked.current) return;
      isLocked.current = true;
      const isSaved = await saveLogs(doses.map((dose) => createDoseLog(dose, action, actionTime)));
      setTimeout(() => (isLocked.current = false), DOUBLE_TAP_INTERVAL_MS);
      if (!isSaved) return;

      haptics.playFeedback(action === 'taken' ? 'success' : 'selection');
      showToast({
        message: createMessage(doses, action),
        onUndo: () => void saveLogs(doses.map((dose) => createUndoLog(dose, Date.now()))),
      });
    }

    return {
      logDoses: (doses, action, actionTime = Date.now()) =>
        void logDoses(doses, action, actionTime),
      logAsNeededDose: (medication) => {
        const now = Date.now();
        void logDoses([createAsNeededDose(medication, randomUUID(), now)], 'taken', now);
      },
    };
  }, [t, records, haptics, showToast]);
}
