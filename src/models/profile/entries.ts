import { z } from 'zod';

import type { PatientAssessments, UnassessedInput } from '@/api/generated';
import type { ProfileEntry } from '@/models/records';
import { listNameVariants, normalizeSearchText } from '@/models/search-text';

import { findExactCode, type IndexedItem } from './vocabulary-search';

/** What an entry records. The two fields change together, so a code never outlives its label. */
export type EntryTerm = Pick<ProfileEntry, 'label' | 'code'>;

export const NOT_A_MEDICINE_CODE = 'not-a-medicine';

// The server refuses NUL, and counts code points where `length` counts UTF-16 units.
function defineText(maximumLength: number, message: string): z.ZodType<string, string> {
  return z
    .string()
    .transform((text) => text.replaceAll('\0', '').trim())
    .refine((text) => [...text].length <= maximumLength, message);
}

export const labelSchema = defineText(120, 'profile.error.labelTooLong').refine(
  (label) => normalizeSearchText(label) !== '',
  'validation.required',
);

export const noteSchema = defineText(1000, 'profile.error.noteTooLong');

export function hasVocabularyCode({ code }: EntryTerm): boolean {
  return code !== null && code !== NOT_A_MEDICINE_CODE;
}

/** Returns a key that is equal for two terms that record the same thing. */
export function getTermKey(term: EntryTerm, index: IndexedItem[]): string {
  const code = hasVocabularyCode(term) ? term.code : findExactCode(index, term.label);
  return code ? `code:${code}` : `label:${listNameVariants(term.label).at(-1)}`;
}

/** Returns why the server could not check `entry`, unless a later edit may have resolved it. */
export function findEntryGap(
  result: PatientAssessments | undefined,
  entry: ProfileEntry,
): UnassessedInput | undefined {
  const gap = result?.profileGaps.find(({ recordId }) => recordId === entry.id);
  const assessedVersion = Date.parse(result?.inputVersions[entry.id] ?? '');
  const isSameVersion = assessedVersion === Date.parse(entry.updatedAt);
  const isSameFreeText = entry.code === null && entry.label === gap?.nameEn;
  return isSameVersion || isSameFreeText ? gap : undefined;
}
