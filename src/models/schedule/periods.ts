import type { ScheduleOutput } from '@/api/generated';

import type { Medication } from '../records';
import {
  createBoundary,
  createWallBoundary,
  DAY_MS,
  fromWallTime,
  getWallDay,
  MINUTE_MS,
  parseTimeOfDay,
  parseWallDay,
  type Boundary,
} from './wall-clock';

export type Schedule = ScheduleOutput;
export type Dosing = Omit<Schedule, 'effectiveFrom' | 'effectiveFromOffsetMinutes'>;

/** The fields of a medication that determine its doses. */
export type ScheduleFields = Schedule &
  Pick<Medication, 'previousSchedules' | 'startDate' | 'endDate' | 'active'>;

/** A dosing that applies from `start` until the next period starts. */
export interface Period {
  start: Boundary;
  dosing: Dosing;
}

/** Without `intervalAnchorAt`, everyXHours counts from `times[0]` on `startDate`. */
export function getDosing(schedule: Schedule, startDate: string): Dosing {
  const { doseAmount, doseUnit, frequency, intervalHours, times, weekdays } = schedule;
  let { intervalAnchorAt } = schedule;
  if (frequency === 'everyXHours' && !intervalAnchorAt) {
    const wallTime = parseWallDay(startDate) + parseTimeOfDay(times[0] ?? '00:00');
    intervalAnchorAt = new Date(fromWallTime(wallTime)).toISOString();
  }
  return { doseAmount, doseUnit, frequency, intervalHours, intervalAnchorAt, times, weekdays };
}

function createPeriod(schedule: Schedule, startDate: string): Period {
  const { effectiveFrom, effectiveFromOffsetMinutes: offsetMinutes } = schedule;
  const dosing = getDosing(schedule, startDate);
  if (!effectiveFrom) return { dosing, start: createWallBoundary(parseWallDay(startDate)) };
  const time = Date.parse(effectiveFrom);
  if (offsetMinutes === null) return { dosing, start: createBoundary(time) };
  return { dosing, start: { time, wallTime: time + offsetMinutes * MINUTE_MS } };
}

/** A pause is stored as an as-needed schedule, which has no doses. */
export function createPause(start: Boundary, { doseAmount, doseUnit }: Dosing): Period {
  const timing = { intervalHours: null, intervalAnchorAt: null, times: [], weekdays: [] };
  return { start, dosing: { doseAmount, doseUnit, frequency: 'asNeeded', ...timing } };
}

export function toSchedule({ start, dosing }: Period): Schedule {
  return {
    ...dosing,
    effectiveFrom: new Date(start.time).toISOString(),
    effectiveFromOffsetMinutes: Math.round((start.wallTime - start.time) / MINUTE_MS),
  };
}

/**
 * Returns a medication's periods, earliest first. `startDate`, `endDate` and `active` limit only
 * the current schedule, so that changing them leaves the previous schedules as they were.
 */
export function listPeriods(fields: ScheduleFields): Period[] {
  const { startDate, endDate } = fields;
  const periods = fields.previousSchedules.map((schedule) => createPeriod(schedule, startDate));
  const { start: effectiveFrom, dosing } = createPeriod(fields, startDate);
  const firstDay = createWallBoundary(parseWallDay(startDate));
  const start = firstDay.wallTime > effectiveFrom.wallTime ? firstDay : effectiveFrom;
  const end = endDate ? createWallBoundary(parseWallDay(endDate) + DAY_MS) : undefined;
  const hasDoses = fields.active && (!end || end.wallTime > start.wallTime);

  if (!hasDoses || start !== effectiveFrom) periods.push(createPause(effectiveFrom, dosing));
  if (hasDoses) periods.push({ start, dosing });
  if (hasDoses && end) periods.push(createPause(end, dosing));
  return periods;
}

/** Returns the time before which the medication has no dose. */
export function getScheduleStart(fields: ScheduleFields): number {
  return Math.min(...listPeriods(fields).map(({ start }) => start.time));
}

/** Returns whether the medication is not stopped and its dates include the day of `now`. */
export function isInUse(
  { active, startDate, endDate }: Pick<Medication, 'active' | 'startDate' | 'endDate'>,
  now: number,
): boolean {
  const today = getWallDay(now);
  return active && parseWallDay(startDate) <= today && (!endDate || parseWallDay(endDate) >= today);
}
