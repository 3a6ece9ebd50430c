import { useMemo } from 'react';

import type { ProfileKind } from '@/api/generated';
import { getTermKey, type EntryTerm } from '@/models/profile/entries';
import { createVocabularyIndex, type IndexedItem } from '@/models/profile/vocabulary-search';
import type { ProfileEntry } from '@/models/records';

import { useRecords } from './use-stored-data';
import { useVocabulary } from './use-vocabulary';

export interface EntryLookup {
  index: IndexedItem[];
  /** Returns the entry that already records `term`. */
  findEntry: (term: EntryTerm) => ProfileEntry | undefined;
}

/** Indexes the vocabulary and the patient's entries of `kind`, other than `excludedId`. */
export function useEntryLookup(kind: ProfileKind, excludedId?: string): EntryLookup {
  const vocabulary = useVocabulary();
  const entries = useRecords('profileEntries');
  const index = useMemo(() => createVocabularyIndex(vocabulary ?? [], kind), [vocabulary, kind]);

  return useMemo(() => {
    const entriesByKey = new Map(
      entries
        .filter((entry) => entry.kind === kind && entry.id !== excludedId)
        .map((entry) => [getTermKey(entry, index), entry]),
    );
    return { index, findEntry: (term) => entriesByKey.get(getTermKey(term, index)) };
  }, [entries, excludedId, index, kind]);
}
