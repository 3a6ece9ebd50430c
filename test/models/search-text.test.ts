import { normalizeSearchText } from '@/models/search-text';

test.each([
  ['case and spacing', ' PENICILLIN  V ', 'penicillin v'],
  ['alef variants', 'أموكسيسيلين', 'اموكسيسيلين'],
  ['alef maqsura', 'الكلى', 'الكلي'],
  ['ta marbuta', 'حساسية', 'حساسيه'],
  ['Persian letters', 'کودیین', 'كوديين'],
  ['diacritics', 'السُّكَّري', 'السكري'],
  ['tatweel', 'الضـــغط', 'الضغط'],
  ['digit script', 'ب١٢', 'ب12'],
])('search ignores %s', (_variant, text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
