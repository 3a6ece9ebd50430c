import { normalizeDigits } from './digits';

const MAXIMUM_DOSE_AMOUNT = 10_000;

type DoseAmountError = 'required' | 'ambiguous' | 'notNumber' | 'outOfRange';
type DoseAmountResult =
  { amount: number; error?: undefined } | { amount?: undefined; error: DoseAmountError };

const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const DECIMAL = /^-?(\d+[.,]?\d{0,6}|[.,]\d{1,6})$/;
// "1,000" and "1.000" are one thousand in some regions and one in others.
const POSSIBLY_GROUPED = /^[1-9]\d{0,2}(,\d{3}|\.000)$/;
const FRACTIONS = new Map([
  ['1/4', 0.25],
  ['¼', 0.25],
  ['1/2', 0.5],
  ['½', 0.5],
  ['3/4', 0.75],
  ['¾', 0.75],
]);

/** Parses a dose amount typed with either script's digits and either decimal separator. */
export function parseDoseAmount(input: string): DoseAmountResult {
  const text = normalizeDigits(input).replace(DIRECTION_MARKS, '').trim();
  if (text === '') return { error: 'required' };

  const fraction = FRACTIONS.get(text);
  if (fraction) return { amount: fraction };
  if (POSSIBLY_GROUPED.test(text)) return { error: 'ambiguous' };
  if (!DECIMAL.test(text)) return { error: 'notNumber' };

  const amount = Number(text.replace(',', '.'));
  return amount > 0 && amount <= MAXIMUM_DOSE_AMOUNT ? { amount } : { error: 'outOfRange' };
}
