import { useMemo } from 'react';

import { createFormatters, type Formatters } from './formatters';
import { useLanguage } from './language-provider';

export function useFormatters(): Formatters {
  const { language } = useLanguage();
  return useMemo(() => createFormatters(language), [language]);
}
