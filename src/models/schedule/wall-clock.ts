// A wall time is a clock reading without a time zone, encoded as if it were a UTC timestamp.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A point in a schedule. Daily and weekly doses compare with `wallTime`, others with `time`. */
export interface Boundary {
  time: number;
  wallTime: number;
}

/** The timestamps in [start, end). */
export interface TimeRange {
  start: number;
  end: number;
}

function toWallTime(time: number): number {
  return time - new Date(time).getTimezoneOffset() * MINUTE_MS;
}

/** A skipped wall time moves forward with the clock, and a repeated one occurs the first time. */
export function fromWallTime(wallTime: number): number {
  const date = new Date(wallTime);
  return new Date(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    date.getUTCHours(),
    date.getUTCMinutes(),
  ).getTime();
}

/** Returns the wall time at which the local day containing `time` starts. */
export function getWallDay(time: number): number {
  return Math.floor(toWallTime(time) / DAY_MS) * DAY_MS;
}

/** Returns the wall time at which the day "YYYY-MM-DD" starts. */
export function parseWallDay(dateString: string): number {
  return Date.parse(`${dateString}T00:00:00Z`);
}

/** Returns the milliseconds from midnight to "HH:mm". */
export function parseTimeOfDay(timeString: string): number {
  return Date.parse(`1970-01-01T${timeString}:00Z`);
}

export function createBoundary(time: number): Boundary {
  const minuteStart = Math.floor(time / MINUTE_MS) * MINUTE_MS;
  return { time: minuteStart, wallTime: toWallTime(minuteStart) };
}

export function createWallBoundary(wallTime: number): Boundary {
  return { time: fromWallTime(wallTime), wallTime };
}

/** Returns the range of `dayCount` local days from `wallDay`. */
export function createDayRange(wallDay: number, dayCount = 1): TimeRange {
  return { start: fromWallTime(wallDay), end: fromWallTime(wallDay + dayCount * DAY_MS) };
}
