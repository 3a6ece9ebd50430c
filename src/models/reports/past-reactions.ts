import type { ProductSummary } from '@/api/generated';
import { getTermKey, type EntryTerm } from '@/models/profile/entries';
import { findExactCode, type IndexedItem } from '@/models/profile/vocabulary-search';
import type { ProfileEntry } from '@/models/records';

const MAXIMUM_NOTE_LENGTH = 1000;

export interface SuspectMedicine {
  name: string;
  /** Undefined for free text. */
  product: Pick<ProductSummary, 'substances'> | undefined;
}

/**
 * Returns the past reactions that `entries` lack for `medicine`.
 *
 * A product gives one term per substance: any of them may be the cause, and a substance also
 * matches other brands.
 */
export function listMissingTerms(
  { name, product }: SuspectMedicine,
  entries: ProfileEntry[],
  index: IndexedItem[],
): EntryTerm[] {
  const recordedKeys = new Set(
    entries.filter(({ kind }) => kind === 'pastReaction').map((entry) => getTermKey(entry, index)),
  );
  const isMissing = (term: EntryTerm): boolean => !recordedKeys.has(getTermKey(term, index));

  // The server resolves a trade name to all of its substances.
  if (!isMissing({ label: name, code: null })) return [];

  const labels = product?.substances.map(({ nameEn }) => nameEn) ?? [name];
  return labels
    .map((label) => ({ label, code: findExactCode(index, label) ?? null }))
    .filter(isMissing);
}

/** Shortens `description` to the limit of an entry's note, which is counted in code points. */
export function createEntryNote(description: string): string {
  const characters = [...description];
  if (characters.length <= MAXIMUM_NOTE_LENGTH) return description;
  return `${characters.slice(0, MAXIMUM_NOTE_LENGTH - 1).join('')}…`;
}
