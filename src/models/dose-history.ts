import type { DoseLog, Medication } from './records';
import {
  DAY_MS,
  fromWallTime,
  getDoseState,
  getScheduleStart,
  getWallDay,
  listDoses,
  type Dose,
  type TimeRange,
} from './schedule';

/** Returns the doses in `range` that are recorded or no longer upcoming, latest first. */
export function listPastDoses(
  medication: Medication,
  logs: DoseLog[],
  range: TimeRange,
  now: number,
): Dose[] {
  return listDoses([medication], logs, range)
    .filter((dose) => getDoseState(dose, now) !== 'upcoming')
    .reverse();
}

/**
 * Returns how far back `logs`, latest first, describe the history. While `hasMoreLogs`, the days
 * near the last one are withheld: a dose whose log is on the next page would read as missed.
 */
export function getOlderHistoryStart(
  medication: Medication,
  logs: DoseLog[],
  hasMoreLogs: boolean,
): number {
  const lastLog = logs.at(-1);
  const lastLogTime = lastLog ? Date.parse(lastLog.scheduledAt) : Infinity;
  if (hasMoreLogs) return fromWallTime(getWallDay(lastLogTime) + 2 * DAY_MS);
  return Math.min(getScheduleStart(medication), lastLogTime) - 2 * DAY_MS;
}
