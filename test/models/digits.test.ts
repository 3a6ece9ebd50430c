import { normalizeDigits } from '@/models/digits';

test.each([
  ['٢٫٥', '2.5'],
  ['۱۲۳', '123'],
  ['١٬٠٠٠', '1,000'],
  ['5 mg', '5 mg'],
])('%s is normalized to %s', (text, expected) => {
  expect(normalizeDigits(text)).toBe(expected);
});
