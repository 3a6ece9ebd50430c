import { useQueryClient } from '@tanstack/react-query';

import { getFailureCode } from '@/api/errors';
import type { PrescriptionItem, PrescriptionResponse } from '@/api/generated';
import { areItemsEqual, toItemRequests } from '@/models/prescription';

import { queryKeys } from './query-keys';
import { useSession } from './use-session';
import { endPatientAccess } from './use-shared-patient';

export interface PrescriptionActions {
  saveDraft: (items: PrescriptionItem[]) => Promise<PrescriptionResponse>;
  finaliseDraft: (draft: PrescriptionResponse, acknowledgedFindingIds: string[]) => Promise<void>;
  deleteDraft: () => Promise<void>;
}

/** Each action rejects with the request's error, after refetching what the error outdates. */
export function usePrescriptionActions(id: string, patientId?: string): PrescriptionActions {
  const { api } = useSession();
  const client = useQueryClient();
  const queryKey = queryKeys.prescription(id);
  const path = { id };

  async function handleFailure(error: unknown): Promise<never> {
    const code = getFailureCode(error);
    if (code === 'accessEnded' && patientId) endPatientAccess(client, patientId);
    if (code === 'conflict' || code === 'prescriptionFinal') {
      await client.invalidateQueries({ queryKey });
    }
    if (code === 'acknowledgementRequired') {
      await client.invalidateQueries({ queryKey: queryKeys.screenings });
    }
    throw error;
  }

  async function storePrescription(prescription: PrescriptionResponse): Promise<void> {
    await client.cancelQueries({ queryKey });
    client.setQueryData(queryKey, prescription);
    void client.invalidateQueries({ queryKey: queryKeys.prescriptionLists });
  }

  async function putDraft(items: PrescriptionItem[]): Promise<PrescriptionResponse> {
    const body = { patientId, items: toItemRequests(items) };
    try {
      return (await api.savePrescription({ path, body })).data;
    } catch (error) {
      if (getFailureCode(error) !== 'prescriptionFinal') throw error;
      // The response to an earlier attempt to finalise these same items can have been lost.
      const { data: prescription } = await api.getPrescription({ path });
      if (!areItemsEqual(prescription.items, items)) throw error;
      return prescription;
    }
  }

  return {
    async saveDraft(items) {
      const prescription = await putDraft(items).catch(handleFailure);
      await storePrescription(prescription);
      return prescription;
    },
    async finaliseDraft({ updatedAt }, acknowledgedFindingIds) {
      const body = { updatedAt, acknowledgedFindingIds };
      const { data } = await api.finalisePrescription({ path, body }).catch(handleFailure);
      await storePrescription(data);
    },
    async deleteDraft() {
      await api.deletePrescription({ path }).catch(handleFailure);
      void client.invalidateQueries({ queryKey: queryKeys.prescriptionLists });
    },
  };
}
