import { parseDoseAmount } from '@/models/dose-amount';

test.each([
  ['٢٫٥', 2.5],
  ['۲.۵', 2.5],
  ['2,5', 2.5],
  ['0,125', 0.125],
  ['.5', 0.5],
  ['١/٢', 0.5],
  ['\u200f 500 ', 500],
  ['10000', 10_000],
])('%j is parsed as %d', (input, amount) => {
  expect(parseDoseAmount(input)).toEqual({ amount });
});

test.each([
  [' ', 'required'],
  ['1,000', 'ambiguous'],
  ['١٬٠٠٠', 'ambiguous'],
  ['1.000', 'ambiguous'],
  ['5 mg', 'notNumber'],
  ['1e3', 'notNumber'],
  ['1.2.3', 'notNumber'],
  ['1½', 'notNumber'],
  ['0', 'outOfRange'],
  ['-1', 'outOfRange'],
  ['10000.5', 'outOfRange'],
])('%j is rejected as %s', (input, error) => {
  expect(parseDoseAmount(input)).toEqual({ error });
});
