import { getInitials } from '@/models/initials';

test.each([
  ['layla noor hassan', 'LH'],
  ['Dr. Omar Saleh', 'OS'],
  ['د. عمر صالح', 'ع'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
