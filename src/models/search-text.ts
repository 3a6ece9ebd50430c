import { normalizeDigits } from './digits';

const COMBINING_MARKS = /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670]/g;
const INVISIBLE_CONTROLS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const IGNORED_SYMBOLS = /[ـ'’®™]/g;
const SEPARATORS = /[\s\-‐-―.,;:/\\()+&"«»!?؟]+/g;
const ARABIC_ARTICLES = /(^| )ال(?=\S{2})/g;

const LETTER_REPLACEMENTS: Record<string, string> = {
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ک: 'ك',
  گ: 'ج',
  ڤ: 'ف',
  پ: 'ب',
  چ: 'ج',
};

/**
 * Returns a form of `text` in which the usual spelling variants of a word are equal.
 * It must agree with `normalize_text` in server/app/core/text.py.
 */
export function normalizeSearchText(text: string): string {
  // NFKD separates hamza and madda from their base letter, so أ, إ and آ all become ا.
  return normalizeDigits(text.replace(IGNORED_SYMBOLS, '').normalize('NFKD'))
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(INVISIBLE_CONTROLS, '')
    .replace(/[\u0600-\u06ff]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Returns the normalized `name`, with and without Arabic definite articles. */
export function listNameVariants(name: string): string[] {
  const normalizedName = normalizeSearchText(name);
  const variants = new Set([normalizedName, normalizedName.replace(ARABIC_ARTICLES, '$1')]);
  return [...variants].filter((variant) => variant !== '');
}
