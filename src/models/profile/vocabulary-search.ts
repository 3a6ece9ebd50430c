import sortBy from 'lodash/sortBy';

import type { ProfileKind, VocabularyItem } from '@/api/generated';
import { listNameVariants } from '@/models/search-text';

interface IndexedName {
  variant: string;
  /** The synonym as written, or null for the item's English or Arabic name. */
  synonym: string | null;
}

export interface IndexedItem {
  item: VocabularyItem;
  names: IndexedName[];
}

interface VocabularyMatch {
  item: VocabularyItem;
  /** The synonym that matched, or null when a name did. */
  synonym: string | null;
}

const MINIMUM_INFIX_LENGTH = 3;
const MINIMUM_TYPO_LENGTH = 6;

/** Returns whether one letter was added, omitted or replaced, or two were swapped. */
function isOneTypoApart(name: string, query: string): boolean {
  if (Math.abs(name.length - query.length) > 1) return false;
  let index = 0;
  while (index < name.length && name[index] === query[index]) index += 1;

  const [nameEnd, queryEnd] = [name.slice(index), query.slice(index)];
  const swappedEnd = queryEnd.charAt(1) + queryEnd.charAt(0) + queryEnd.slice(2);
  return (
    [queryEnd.slice(1), swappedEnd].includes(nameEnd) ||
    [queryEnd, queryEnd.slice(1)].includes(nameEnd.slice(1))
  );
}

/** Best first. */
const MATCHERS: ((name: string, query: string) => boolean)[] = [
  (name, query) => name === query,
  (name, query) => name.startsWith(query),
  (name, query) => query.split(' ').every((word) => ` ${name}`.includes(` ${word}`)),
  // Before infixes, so that "penicilin" offers the whole class before one of its members.
  (name, query) => query.length >= MINIMUM_TYPO_LENGTH && isOneTypoApart(name, query),
  (name, query) => query.length >= MINIMUM_INFIX_LENGTH && name.includes(query),
  // "amoxicillin rash" finds amoxicillin.
  (name, query) => name.length > MINIMUM_INFIX_LENGTH && ` ${query} `.includes(` ${name} `),
];

function indexName(text: string, synonym: string | null): IndexedName[] {
  return listNameVariants(text).map((variant) => ({ variant, synonym }));
}

/** Normalizes the names of the items of `kind` once, so that a keystroke only compares strings. */
export function createVocabularyIndex(
  vocabulary: VocabularyItem[],
  kind: ProfileKind,
): IndexedItem[] {
  return vocabulary
    .filter(({ kinds }) => kinds.includes(kind))
    .map((item) => ({
      item,
      names: [
        ...indexName(item.nameEn, null),
        ...indexName(item.nameAr, null),
        ...item.synonyms.flatMap((synonym) => indexName(synonym, synonym)),
      ],
    }));
}

function rankItem(
  { item, names }: IndexedItem,
  queries: string[],
): (VocabularyMatch & { rank: number }) | undefined {
  for (const [rank, isMatch] of MATCHERS.entries()) {
    const name = names.find(({ variant }) => queries.some((query) => isMatch(variant, query)));
    if (name) return { item, synonym: name.synonym, rank };
  }
  return undefined;
}

/** Returns exact matches, then prefix matches, then the rest. Common items lead within a rank. */
export function searchVocabulary(index: IndexedItem[], query: string): VocabularyMatch[] {
  const queries = listNameVariants(query);
  return sortBy(
    index.flatMap((indexedItem) => rankItem(indexedItem, queries) ?? []),
    ({ rank }) => rank,
    ({ item }) => item.quickPickKinds.length === 0,
    ({ synonym }) => synonym !== null,
    ({ item }) => item.nameEn.length,
  );
}

/** Returns the code of the only item that has `label` as a name or a synonym. */
export function findExactCode(index: IndexedItem[], label: string): string | undefined {
  const variants = listNameVariants(label);
  const matches = index.filter(({ names }) =>
    names.some(({ variant }) => variants.includes(variant)),
  );
  return matches.length === 1 ? matches[0]?.item.code : undefined;
}
