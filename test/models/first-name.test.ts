import { getFirstName } from '@/models/first-name';

it.each([
  [' Layla Hassan', 'Layla'],
  ['عمر الحربي', 'عمر'],
  ['عبد الله السالم', 'عبد الله'],
  ['Abdullah Saleh', 'Abdullah'],
])('the first name of "%s" is "%s"', (displayName, expectedName) => {
  expect(getFirstName(displayName)).toBe(expectedName);
});
