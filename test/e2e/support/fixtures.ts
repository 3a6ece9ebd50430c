import { test as base } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '@/i18n/i18n';
import type { Language } from '@/models/language';

interface LanguageFixtures {
  /** The language that the app starts in, which follows the browser's `locale`. */
  language: Language;
  t: TFunction;
}

export const test = base.extend<LanguageFixtures>({
  language: ({ locale }, use) => use(locale?.startsWith('ar') ? 'ar' : 'en'),
  t: ({ language }, use) => use(i18n.getFixedT(language)),
});

export { expect } from '@playwright/test';
