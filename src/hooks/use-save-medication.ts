import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { planMedicationChanges, type MedicationFields } from '@/models/medication-edit';
import type { MedicationDraft } from '@/models/medication-form';
import type { Medication } from '@/models/records';

import { useSession } from './use-session';

/** Saves a draft on the device, as a new medication or as an edit of `previous`. */
export function useSaveMedication(
  previous: Medication | undefined,
): UseMutationResult<MedicationFields, Error, MedicationDraft> {
  const { records } = useSession();
  // One ID for every attempt, so that a retry after a failed write creates no duplicate.
  const [newId] = useState(() => randomUUID());

  return useMutation({
    mutationFn: async (draft: MedicationDraft) => {
      const context = { previous, newId, logs: records.listRecords('doseLogs'), now: Date.now() };
      const { saved, stopped, deletedId } = planMedicationChanges(draft, context);
      await records.saveRecord('medications', saved);
      if (stopped) await records.saveRecord('medications', stopped);
      if (deletedId) await records.deleteRecord('medications', deletedId);
      return saved;
    },
  });
}
