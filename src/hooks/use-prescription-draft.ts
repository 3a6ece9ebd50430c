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
  /** False until the first save. */
  isSaved: boolean;
  hasUnsavedChanges: boolean;
  /** While true, another device's save replaces no items, even unedited ones. */
  isUnderReview: boolean;
  setIsUnderReview: (isUnderReview: boolean) => void;
  /** True when another device saved different items while these were being edited. */
  hasConflict: boolean;
  updateItems: (update: (items: PrescriptionItem[]) => PrescriptionItem[]) => void;
  discardChanges: () => void;
  saveDraft: () => Promise<PrescriptionResponse>;
  finaliseDraft: (acknowledgedFindingIds: string[]) => Promise<void>;
  deleteDraft: () => Promise<void>;
}

/**
 * Follows the saved draft, except that no refetch replaces unsaved edits. Call it in the component
 * that queries `prescription`: a child can render with an older copy, and would drop an edit.
 */
export function usePrescriptionDraft(
  id: string,
  patientId: string | undefined,
  prescription: PrescriptionResponse | undefined,
): PrescriptionDraft {
  const savedItems = prescription?.items ?? [];
  const [isUnderReview, setIsUnderReview] = useState(false);
  const actions = usePrescriptionActions(id, patientId);
  const [edit, setEdit] = useState<LocalEdit | null>(null);
  const unedited = { items: savedItems, baseItems: savedItems };
  const { items, baseItems } = edit ?? unedited;
  const hasUnsavedChanges = !areItemsEqual(items, savedItems);

  if (isUnderReview && !edit) setEdit(unedited);
  if (!isUnderReview && edit && !hasUnsavedChanges) setEdit(null);

  async function saveDraft(): Promise<PrescriptionResponse> {
    const savedDraft = await actions.saveDraft(items);
    setEdit((current) => {
      const hasNewerEdit = current !== null && !areItemsEqual(current.items, items);
      return {
        items: hasNewerEdit ? current.items : savedDraft.items,
        baseItems: savedDraft.items,
      };
    });
    return savedDraft;
  }

  return {
    items,
    isSaved: prescription !== undefined,
    hasUnsavedChanges,
    isUnderReview,
    setIsUnderReview,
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
