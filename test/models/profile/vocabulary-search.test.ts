import { createVocabularyIndex, searchVocabulary } from '@/models/profile/vocabulary-search';
import { buildVocabularyItem } from '@test/builders/profile';

const conditions = [
  { code: 'infix', nameEn: 'Prediabetes', nameAr: 'مقدمات المرض', synonyms: [] },
  { code: 'word', nameEn: 'Type 2 diabetes', nameAr: 'النوع الثاني', synonyms: [] },
  { code: 'prefix', nameEn: 'Diabetes insipidus', nameAr: 'السكري الكاذب', synonyms: [] },
  { code: 'exact', nameEn: 'High blood sugar', nameAr: 'السكري', synonyms: ['diabetes'] },
  { code: 'D55.0', nameEn: 'G6PD deficiency', nameAr: 'التفول', synonyms: ['أنيميا الفول'] },
].map((fields) => buildVocabularyItem({ ...fields, kinds: ['condition'] }));
const index = createVocabularyIndex([...conditions, buildVocabularyItem()], 'condition');

function searchCodes(query: string): string[] {
  return searchVocabulary(index, query).map(({ item }) => item.code);
}

test('matches rank as exact, prefix, word, then infix', () => {
  expect(searchCodes(' DIABETES ')).toEqual(['exact', 'prefix', 'word', 'infix']);
});

test.each([
  ['without its article', 'سكري', 'exact'],
  ['with an article that it lacks', 'الانيميا', 'D55.0'],
  ['from its first letters', 'الس', 'exact'],
  ['with its words in another order', 'diabetes type ٢', 'word'],
  ['with a letter omitted', 'diabtes', 'exact'],
  ['with a letter added', 'diabeetes', 'exact'],
  ['with a letter replaced', 'diabetis', 'exact'],
  ['with two letters swapped', 'daibetes', 'exact'],
  ['inside a longer phrase', 'mild g6pd deficiency', 'D55.0'],
])('a name is found %s', (_variant, query, expectedCode) => {
  expect(searchCodes(query)[0]).toBe(expectedCode);
});

test('a match names the synonym that caused it', () => {
  expect(searchVocabulary(index, 'انيميا')[0]?.synonym).toBe('أنيميا الفول');
});

test('an item of another kind is not found', () => {
  expect(searchCodes('penicillin')).toEqual([]);
});

test.each(['', '(', '.*', '%_'])('the query "%s" matches nothing', (query) => {
  expect(searchCodes(query)).toEqual([]);
});
