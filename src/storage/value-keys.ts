import { z } from 'zod';

import type { PatientAssessments, ProductDetail, VocabularyItem } from '@/api/generated';
import { zPatientAssessments, zProductDetail, zVocabularyItem } from '@/api/generated/zod.gen';

import type { ValueKey } from './value-store';

export const assessmentsKey: ValueKey<PatientAssessments> = {
  name: 'assessments',
  schema: zPatientAssessments,
};

export const vocabularyKey: ValueKey<VocabularyItem[]> = {
  name: 'vocabulary',
  schema: z.array(zVocabularyItem),
};

export const catalogSyncedAtKey: ValueKey<number> = { name: 'catalogSyncedAt', schema: z.number() };

export const lastSyncedAtKey: ValueKey<number> = { name: 'lastSyncedAt', schema: z.number() };

export function createProductKey(productId: string): ValueKey<ProductDetail> {
  return { name: `products/${productId}`, schema: zProductDetail };
}
