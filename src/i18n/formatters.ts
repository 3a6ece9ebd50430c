import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { parseISO } from 'date-fns/parseISO';

import { parseTimeString } from '@/models/date-strings';
import type { Language } from '@/models/language';

/** A `Date`, a local day as "YYYY-MM-DD", or an ISO 8601 timestamp. */
export type DateInput = Date | string;
export type DateStyle = keyof typeof datePatterns.en;

/** An object with a bilingual pair of fields, such as `nameEn` and `nameAr`. */
export type Localized<Field extends string> = Record<`${Field}En` | `${Field}Ar`, string>;

export interface Formatters {
  formatDate(date: DateInput, style?: DateStyle): string;
  /** Also accepts a time of day as "HH:mm". */
  formatTime(time: DateInput): string;
  formatDateTime(date: DateInput): string;
  formatNumber(value: number): string;
  formatList(items: readonly string[]): string;
  selectLocalizedText<Field extends string>(
    source: Localized<NoInfer<Field>>,
    field: Field,
  ): string;
}

// date-fns gives Gregorian dates with the digits 0-9 on every device, which Intl does not.
const dateLocales = { ar, en: enUS };

const datePatterns = {
  en: {
    medium: 'MMM d, yyyy',
    full: 'EEEE, MMMM d',
    monthDay: 'MMM d',
    weekday: 'EEEE',
    shortWeekday: 'EEE',
  },
  ar: {
    medium: 'd MMMM yyyy',
    full: 'EEEE، d MMMM',
    monthDay: 'd MMMM',
    weekday: 'EEEE',
    shortWeekday: 'EEE',
  },
};

// A group separator is omitted because "1,000" reads as a decimal in some regions.
const numberFormat = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: 6,
  useGrouping: false,
});

/** Keeps `text` from reordering the words around it, as a Latin name does in an Arabic sentence. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

function toDate(input: DateInput): Date {
  if (typeof input !== 'string') return input;
  return /^\d{2}:\d{2}$/.test(input) ? parseTimeString(input) : parseISO(input);
}

function joinEnglishList(items: readonly string[]): string {
  if (items.length <= 2) return items.join(' and ');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function createFormatters(language: Language): Formatters {
  const options = { locale: dateLocales[language] };
  const isArabic = language === 'ar';

  const formatDate: Formatters['formatDate'] = (date, style = 'medium') =>
    format(toDate(date), datePatterns[language][style], options);
  const formatTime: Formatters['formatTime'] = (time) => format(toDate(time), 'h:mm a', options);

  return {
    formatDate,
    formatTime,
    formatDateTime: (date) => `${formatDate(date)}${isArabic ? '،' : ','} ${formatTime(date)}`,
    formatNumber: (value) => numberFormat.format(value),
    formatList: (items) => (isArabic ? items.map(isolateText).join(' و') : joinEnglishList(items)),
    selectLocalizedText: (source, field) =>
      (isArabic && source[`${field}Ar`]) || source[`${field}En`],
  };
}
