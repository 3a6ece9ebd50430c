import { normalizeDigits } from './digits';

const COMBINING_MARKS = /[\u0300-\u036f\u064b-\u065f\u0670]/g;
const TATWEEL = /\u0640/g;
const INVISIBLE_CONTROLS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Returns a form of `text` in which the usual spelling variants of a word are equal. */
export function normalizeSearchText(text: string): string {
  // NFKD separates hamza and madda from their base letter, so أ, إ and آ all become ا.
  return normalizeDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(TATWEEL, '')
    .replace(INVISIBLE_CONTROLS, '')
    .replace(/ٱ/g, 'ا')
    .replace(/[ىی]/g, 'ي')
    .replace(/ة/g, 'ه')
    .replace(/ک/g, 'ك')
    .replace(/\s+/g, ' ')
    .trim();
}
