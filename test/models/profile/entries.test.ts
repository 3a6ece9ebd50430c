import {
  findEntryGap,
  getTermKey,
  labelSchema,
  NOT_A_MEDICINE_CODE,
} from '@/models/profile/entries';
import { createVocabularyIndex } from '@/models/profile/vocabulary-search';
import { buildVocabularyItem } from '@test/builders/profile';
import { buildProfileEntry } from '@test/builders/records';
import { buildGap, buildScreeningResult } from '@test/builders/screening';

describe('labelSchema', () => {
  test.each(['', '   ', '\u200f', 'x'.repeat(121)])('refuses %j', (label) => {
    expect(labelSchema.safeParse(label).success).toBe(false);
  });

  test('counts 120 code points after trimming', () => {
    expect(labelSchema.parse(` ${'🥜'.repeat(120)} `)).toBe('🥜'.repeat(120));
  });
});

describe('getTermKey', () => {
  const index = createVocabularyIndex([buildVocabularyItem()], 'allergy');
  const getKey = (label: string, code: string | null = null) => getTermKey({ label, code }, index);

  test('a typed synonym equals the coded entry', () => {
    expect(getKey('البنسلين')).toBe(getKey('Penicillins', 'penicillins'));
  });

  test('free text equals its spelling variants', () => {
    expect(getKey('الفراولة')).toBe(getKey('فراوله ', NOT_A_MEDICINE_CODE));
  });

  test('two things that are not medicines differ', () => {
    expect(getKey('Cats', NOT_A_MEDICINE_CODE)).not.toBe(getKey('Kiwi', NOT_A_MEDICINE_CODE));
  });
});

describe('findEntryGap', () => {
  const entry = buildProfileEntry({ label: 'penicilin', code: null });
  const gap = buildGap({ reason: 'unresolvedEntry', recordId: entry.id, nameEn: entry.label });
  const result = {
    ...buildScreeningResult({ profileGaps: [gap] }),
    inputVersions: { [entry.id]: entry.updatedAt },
  };
  const updatedAt = '2027-02-01T00:00:00.000Z';

  test('the gap remains after an edit of the note', () => {
    expect(findEntryGap(result, { ...entry, updatedAt, note: 'A rash' })).toBe(gap);
  });

  test('the gap ends when the entry gains a code', () => {
    expect(findEntryGap(result, { ...entry, updatedAt, code: 'penicillins' })).toBeUndefined();
  });
});
