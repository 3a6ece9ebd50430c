import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';

import type { ProfileKind } from '@/api/generated';
import { useFormatters } from '@/i18n';
import type { EntryTerm } from '@/models/profile/entries';
import type { IndexedItem } from '@/models/profile/vocabulary-search';
import { listNameVariants } from '@/models/search-text';

interface VocabularyTerms {
  allTerms: EntryTerm[];
  quickPicks: EntryTerm[];
}

/** Returns the items of `index` in the current language. `allTerms` is alphabetical. */
export function useVocabularyTerms(index: IndexedItem[], kind: ProfileKind): VocabularyTerms {
  const { selectLocalizedText } = useFormatters();

  return useMemo(() => {
    const options = sortBy(
      index.map(({ item }) => ({
        term: { label: selectLocalizedText(item, 'name'), code: item.code },
        isQuickPick: item.quickPickKinds.includes(kind),
      })),
      ({ term }) => listNameVariants(term.label).at(-1),
    );
    return {
      allTerms: options.map(({ term }) => term),
      // Chips of similar length wrap into fewer lines.
      quickPicks: sortBy(
        options.filter(({ isQuickPick }) => isQuickPick).map(({ term }) => term),
        ({ label }) => label.length,
      ),
    };
  }, [index, kind, selectLocalizedText]);
}
