export { createFormatters, isolateText, type Formatters } from './formatters';
export { i18n, isTranslationKey, type TranslationKey } from './i18n';
export { useLanguage } from './language-provider';
export { useFormatters } from './use-formatters';
