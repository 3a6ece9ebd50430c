import { useState } from 'react';

import type { PrescriptionItem, PrescriptionResponse } from '@/api/generated';
import { areItemsEqual } from '@/models/prescription';

import { usePrescriptionActions } from './use-prescription-actions';

interface LocalEdit {
  items: PrescriptionItem[];
  /** The server's items when the edit began, or when it was last saved. */
  baseItems: PrescriptionItem[];
}

export interface PrescriptionDraft {
  items: PrescriptionItem[];
  hasUnsavedChanges: boolean;
  /** True when another device saved different items while these were being edited. */
  hasConflict: boolean;
  updateItems: (update: (items: PrescriptionItem[]) => PrescriptionItem[]) => void;
  discardChanges: () => void;
  saveDraft: () => Promise<PrescriptionResponse>;
  finaliseDraft: (acknowledgedFindingIds: string[]) => Promise<void>;
  deleteDraft: () => Promise<void>;
}

interface DraftOptions {
  id: string;
  patientId: string | undefined;
  savedItems: PrescriptionItem[] | undefined;
  /** Keeps another device's save from replacing the items, even when they have no edits. */
  isUnderReview: boolean;
}

/** Follows the saved draft, except that no refetch replaces unsaved edits. */
export function usePrescriptionDraft({
  id,
  patientId,
  savedItems = [],
  isUnderReview,
}: DraftOptions): PrescriptionDraft {
  const actions = usePrescriptionActions(id, patientId);
  const [edit, setEdit] = useState<LocalEdit | null>(null);
  const unedited = { items: savedItems, baseItems: savedItems };
  const { items, baseItems } = edit ?? unedited;
  const hasUnsavedChanges = !areItemsEqual(items, savedItems);

  if (isUnderReview && !edit) setEdit(unedited);
  if (!isUnderReview && edit && !hasUnsavedChanges) setEdit(null);

  async function saveDraft(): Promise<PrescriptionResponse> {
    const prescription = await actions.saveDraft(items);
    setEdit((current) => {
      const hasNewerEdit = current !== null && !areItemsEqual(current.items, items);
      return {
        items: hasNewerEdit ? current.items : prescription.items,
        baseItems: prescription.items,
      };
    });
    return prescription;
  }

  return {
    items,
    hasUnsavedChanges,
    hasConflict: hasUnsavedChanges && !areItemsEqual(baseItems, savedItems),
    updateItems: (update) =>
      setEdit((previous) => {
        const current = previous ?? unedited;
        return { ...current, items: update(current.items) };
      }),
    discardChanges: () => setEdit(null),
    saveDraft,
    finaliseDraft: async (findingIds) => actions.finaliseDraft(await saveDraft(), findingIds),
    deleteDraft: actions.deleteDraft,
  };
}
