import { randomUUID } from 'expo-crypto';

import type { EntryTerm } from '@/models/profile/entries';
import type { Medication, ReactionReport } from '@/models/records';
import {
  createEntryNote,
  listMissingTerms,
  type SuspectMedicine,
} from '@/models/reports/past-reactions';

import { useEntryLookup } from './use-entry-lookup';
import { useProductDetail } from './use-product-detail';
import { useRecordWrite } from './use-record-write';
import { useRecord, useRecords } from './use-stored-data';

export interface PastReaction {
  /** Undefined once the medication is deleted. */
  medication: Medication | undefined;
  product: SuspectMedicine['product'];
  /** Empty once the profile records the reaction. */
  missingTerms: EntryTerm[];
  addToProfile: () => void;
  isSaving: boolean;
  hasSaveFailed: boolean;
}

/** Links `report` to the profile. Returns undefined while its product's substances are unknown. */
export function usePastReaction(report: ReactionReport): PastReaction | undefined {
  const medication = useRecord('medications', report.medicationId);
  const entries = useRecords('profileEntries');
  const { index } = useEntryLookup('pastReaction');
  const write = useRecordWrite();
  // Free text can have been matched to a product since the report.
  const productId = report.productId ?? medication?.productId;
  const medicationProduct = medication?.productId === productId ? medication?.product : undefined;
  const catalogProduct = useProductDetail(medicationProduct ? null : productId).product;
  const product = medicationProduct ?? catalogProduct;
  if (productId && !product) return undefined;

  const missingTerms = listMissingTerms({ name: report.medicineName, product }, entries, index);

  function addToProfile(): void {
    const fields = { kind: 'pastReaction', note: createEntryNote(report.description) } as const;
    write.mutate(async (records) => {
      for (const term of missingTerms) {
        await records.saveRecord('profileEntries', { ...fields, ...term, id: randomUUID() });
      }
    });
  }

  return {
    medication,
    product,
    missingTerms,
    addToProfile,
    isSaving: write.isPending,
    hasSaveFailed: write.isError,
  };
}
