import { listNameVariants, normalizeSearchText } from '@/models/search-text';

test.each([
  ['case and spacing', ' PENICILLIN  V ', 'penicillin v'],
  ['alef variants', 'أموكسيسيلين', 'اموكسيسيلين'],
  ['alef maqsura', 'الكلى', 'الكلي'],
  ['ta marbuta', 'حساسية', 'حساسيه'],
  ['Persian letters', 'کودیین', 'كوديين'],
  ['diacritics', 'السُّكَّري', 'السكري'],
  ['tatweel', 'الضـــغط', 'الضغط'],
  ['punctuation', 'Co-amoxiclav (Augmentin®)', 'co amoxiclav augmentin'],
  ['apostrophes', 'Crohn’s', 'crohns'],
  ['letters for foreign sounds', 'ڤولتارين', 'فولتارين'],
  ['digit script', 'ب١٢', 'ب12'],
])('search ignores %s', (_variant, text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('a name has a variant without its Arabic articles', () => {
  expect(listNameVariants('الفشل الكلوي')).toEqual(['الفشل الكلوي', 'فشل كلوي']);
});

test('a short word keeps the letters that resemble an article', () => {
  expect(listNameVariants('ألم')).toEqual(['الم']);
});
