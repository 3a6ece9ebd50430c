import { useMemo } from 'react';

import { useVocabulary } from '@/hooks/use-vocabulary';
import { useFormatters } from '@/i18n';
import type { ProfileEntry } from '@/models/records';

/** Returns a function that names a coded entry in the current language, and any other as typed. */
export function useEntryName(): (entry: Pick<ProfileEntry, 'label' | 'code'>) => string {
  const vocabulary = useVocabulary();
  const { selectLocalizedText } = useFormatters();

  return useMemo(() => {
    const itemsByCode = new Map(vocabulary?.map((item) => [item.code, item]));
    return ({ label, code }) => {
      const item = code === null ? undefined : itemsByCode.get(code);
      return item ? selectLocalizedText(item, 'name') : label;
    };
  }, [vocabulary, selectLocalizedText]);
}
