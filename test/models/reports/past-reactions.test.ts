import type { VocabularyItem } from '@/api/generated';
import { createVocabularyIndex } from '@/models/profile/vocabulary-search';
import { createEntryNote, listMissingTerms } from '@/models/reports/past-reactions';
import { buildProfileEntry } from '@test/builders/records';

const amoxicillin = { id: '1', nameEn: 'Amoxicillin', nameAr: 'أموكسيسيلين' };
const clavulanate = { id: '2', nameEn: 'Clavulanic acid', nameAr: 'حمض الكلافولانيك' };
const augmentin = { name: 'Augmentin', product: { substances: [amoxicillin, clavulanate] } };
const freeText = { name: 'Herbal syrup', product: undefined };
const amoxicillinItem: VocabularyItem = {
  ...amoxicillin,
  code: 'amoxicillin',
  kinds: ['allergy', 'pastReaction'],
  quickPickKinds: [],
  synonyms: [],
};
const index = createVocabularyIndex([amoxicillinItem], 'pastReaction');

function buildPastReaction(label: string) {
  return buildProfileEntry({ kind: 'pastReaction', label, code: null });
}

test('a combination product gives a term per substance, coded if the vocabulary has it', () => {
  expect(listMissingTerms(augmentin, [], index)).toEqual([
    { label: 'Amoxicillin', code: 'amoxicillin' },
    { label: 'Clavulanic acid', code: null },
  ]);
});

test('a substance recorded in the other language is not repeated', () => {
  const terms = listMissingTerms(augmentin, [buildPastReaction('أموكسيسيلين')], index);

  expect(terms).toEqual([{ label: 'Clavulanic acid', code: null }]);
});

test('a recorded trade name covers all of its substances', () => {
  expect(listMissingTerms(augmentin, [buildPastReaction('augmentin')], index)).toEqual([]);
});

test('an allergy does not count as a past reaction', () => {
  const allergy = buildProfileEntry({ kind: 'allergy', label: 'Amoxicillin', code: 'amoxicillin' });

  expect(listMissingTerms(augmentin, [allergy], index)).toHaveLength(2);
});

test('free text is recorded as typed', () => {
  expect(listMissingTerms(freeText, [], index)).toEqual([{ label: 'Herbal syrup', code: null }]);
});

test('recorded free text is not repeated', () => {
  expect(listMissingTerms(freeText, [buildPastReaction('HERBAL  syrup')], index)).toEqual([]);
});

test('a long description is shortened to 1,000 whole code points', () => {
  expect(createEntryNote('🤢'.repeat(1001))).toBe(`${'🤢'.repeat(999)}…`);
});
