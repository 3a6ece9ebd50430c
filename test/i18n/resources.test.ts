import { i18n } from '@/i18n';
import { ar } from '@/i18n/ar';
import { en } from '@/i18n/en';

interface Resource {
  [key: string]: string | Resource;
}

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenResource(resource: Resource, prefix = ''): [key: string, text: string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResource(value, `${prefix}${key}.`),
  );
}

function getKeys(resource: Resource): string[] {
  return flattenResource(resource).map(([key]) => key);
}

function getBaseKeys(keys: string[]): string[] {
  return [...new Set(keys.map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

/** Returns "key: variable" pairs. A plural form may spell out its count, as Arabic's dual does. */
function getVariables(resource: Resource): string[] {
  const pairs = flattenResource(resource).flatMap(([key, text]) =>
    [...text.matchAll(/{{\s*(\w+)/g)]
      .filter(([, variable]) => !(variable === 'count' && PLURAL_SUFFIX.test(key)))
      .map(([, variable]) => `${key.replace(PLURAL_SUFFIX, '')}: ${variable}`),
  );
  return [...new Set(pairs)].sort();
}

test('both languages have the same keys', () => {
  expect(getBaseKeys(getKeys(ar))).toEqual(getBaseKeys(getKeys(en)));
});

test('both languages use the same interpolation variables', () => {
  expect(getVariables(ar)).toEqual(getVariables(en));
});

test.each([
  { language: 'English', resource: en, forms: ['one', 'other'] },
  { language: 'Arabic', resource: ar, forms: ['zero', 'one', 'two', 'few', 'many', 'other'] },
])('$language has every plural form of every plural key', ({ resource, forms }) => {
  const pluralKeys = getBaseKeys(
    [...getKeys(en), ...getKeys(ar)].filter((key) => PLURAL_SUFFIX.test(key)),
  );
  const keys = new Set(getKeys(resource));

  const missingKeys = pluralKeys
    .flatMap((key) => forms.map((form) => `${key}_${form}`))
    .filter((key) => !keys.has(key));

  expect(missingKeys).toEqual([]);
});

test('a count of two selects the Arabic dual', () => {
  expect(i18n.t('common.unreadCount', { count: 2, lng: 'ar' })).toBe(ar.common.unreadCount_two);
});
