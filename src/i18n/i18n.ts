// Hermes has no Intl.PluralRules, without which i18next silently drops the Arabic plural forms.
import 'intl-pluralrules';

import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { ar } from './ar';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TranslationKey = ParseKeys;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { ar: { translation: ar }, en: { translation: en } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function isTranslationKey(value: unknown): value is TranslationKey {
  return typeof value === 'string' && i18n.exists(value);
}
