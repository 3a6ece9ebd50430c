import { createIntervalDoseId, createWallClockDoseId } from './dose-id';
import type { Period } from './periods';
import {
  DAY_MS,
  fromWallTime,
  getWallDay,
  HOUR_MS,
  parseTimeOfDay,
  type Boundary,
  type TimeRange,
} from './wall-clock';

/** A dose that a schedule calls for, whether or not it has a log. */
export interface Occurrence {
  id: string;
  time: number;
  doseAmount: number;
  doseUnit: string;
}

type ClosedPeriod = Period & { end: Boundary };

function listWallClockOccurrences(
  medicationId: string,
  { start, end, dosing }: ClosedPeriod,
  range: TimeRange,
): Occurrence[] {
  const { doseAmount, doseUnit, frequency, weekdays } = dosing;
  const timesOfDay = dosing.times.map(parseTimeOfDay);
  const lastDay = getWallDay(range.end);
  const occurrences: Occurrence[] = [];
  // A clock change can move a dose of the previous day past midnight.
  for (let day = getWallDay(range.start - 2 * HOUR_MS); day <= lastDay; day += DAY_MS) {
    if (frequency === 'weekly' && !weekdays.includes(new Date(day).getUTCDay())) continue;
    for (const timeOfDay of timesOfDay) {
      const wallTime = day + timeOfDay;
      if (wallTime < start.wallTime || wallTime >= end.wallTime) continue;
      const time = fromWallTime(wallTime);
      if (time < range.start || time >= range.end) continue;
      const id = createWallClockDoseId(medicationId, wallTime);
      occurrences.push({ id, time, doseAmount, doseUnit });
    }
  }
  return occurrences;
}

function listIntervalOccurrences(
  medicationId: string,
  { start, end, dosing }: ClosedPeriod,
  range: TimeRange,
): Occurrence[] {
  const { doseAmount, doseUnit, intervalAnchorAt, intervalHours } = dosing;
  if (!intervalAnchorAt || !intervalHours) return [];
  const anchorTime = Date.parse(intervalAnchorAt);
  const interval = intervalHours * HOUR_MS;
  const elapsedTime = Math.max(anchorTime, start.time, range.start) - anchorTime;
  const firstTime = anchorTime + Math.ceil(elapsedTime / interval) * interval;
  const occurrences: Occurrence[] = [];
  for (let time = firstTime; time < Math.min(end.time, range.end); time += interval) {
    occurrences.push({ id: createIntervalDoseId(medicationId, time), time, doseAmount, doseUnit });
  }
  return occurrences;
}

/** Returns the doses that `periods` schedule in `range`, earliest first. */
export function listOccurrences(
  medicationId: string,
  periods: Period[],
  range: TimeRange,
): Occurrence[] {
  const occurrences: Occurrence[] = [];
  let end: Boundary = { time: Infinity, wallTime: Infinity };
  for (const { start, dosing } of [...periods].reverse()) {
    const period = { start, end, dosing };
    if (dosing.frequency === 'everyXHours') {
      occurrences.push(...listIntervalOccurrences(medicationId, period, range));
    } else if (dosing.frequency !== 'asNeeded') {
      occurrences.push(...listWallClockOccurrences(medicationId, period, range));
    }
    // After travel west, a later period can start at an earlier wall time.
    end = {
      time: Math.min(end.time, start.time),
      wallTime: Math.min(end.wallTime, start.wallTime),
    };
    if (end.time < range.start - 2 * DAY_MS) break;
  }
  return occurrences.sort((first, second) => first.time - second.time);
}
