const TITLE_PATTERN = /^(dr\.?\s+|د\.\s*|(ال)?دكتورة?\s+)/i;
const ARABIC_LETTER_PATTERN = /[\u0600-\u06ff]/;

/** Returns the first and last initial of `name`, or only the first in Arabic, where two would join. */
export function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .replace(TITLE_PATTERN, '')
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');

  return ARABIC_LETTER_PATTERN.test(first) ? first : (first + (others.at(-1) ?? '')).toUpperCase();
}
