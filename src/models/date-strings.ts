import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

const DATE_PATTERN = 'yyyy-MM-dd';
const TIME_PATTERN = 'HH:mm';

// No time zone changes its clocks on this day, so every time of day exists on it.
const TIME_REFERENCE_DATE = new Date(2001, 0, 10);

/** Returns the local calendar day of `date` as "YYYY-MM-DD". */
export function toDateString(date: Date): string {
  return format(date, DATE_PATTERN);
}

/** Returns the local time of `date` as "HH:mm". */
export function toTimeString(date: Date): string {
  return format(date, TIME_PATTERN);
}

/** Returns the start of the local day "YYYY-MM-DD". `new Date(dateString)` would use UTC. */
export function parseDateString(dateString: string): Date {
  return parse(dateString, DATE_PATTERN, new Date());
}

/** Returns the local time "HH:mm" on an arbitrary day, for display and for pickers. */
export function parseTimeString(timeString: string): Date {
  return parse(timeString, TIME_PATTERN, TIME_REFERENCE_DATE);
}
