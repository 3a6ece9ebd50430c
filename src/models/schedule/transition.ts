import xor from 'lodash/xor';

import type { DoseLog, Medication } from '../records';
import { getDoseState, getDueWindowStart, isRecorded, listDoses } from './doses';
import { listOccurrences, type Occurrence } from './occurrences';
import { listPeriods, type Dosing } from './periods';
import {
  createBoundary,
  createDayRange,
  createWallBoundary,
  DAY_MS,
  getWallDay,
  MINUTE_MS,
  type Boundary,
  type TimeRange,
} from './wall-clock';

/** A dose that follows the last one within this fraction of the interval would be a double dose. */
const MINIMUM_INTERVAL_RATIO = 1 / 3;
const WEEK_MS = 7 * DAY_MS;

/** The previous timing applies until `previousEnd`, and the edited one from `start`. */
export interface Transition {
  previousEnd: Boundary;
  start: Boundary;
}

interface EditContext {
  previous: Medication;
  logs: DoseLog[];
  dosing: Dosing;
  now: number;
}

export function hasSameTimes(first: Dosing, second: Dosing): boolean {
  return (
    first.frequency === second.frequency &&
    first.intervalHours === second.intervalHours &&
    xor(first.times, second.times).length === 0 &&
    xor(first.weekdays, second.weekdays).length === 0
  );
}

function getAnchorTime({ intervalAnchorAt }: Dosing): number | null {
  return intervalAnchorAt ? Date.parse(intervalAnchorAt) : null;
}

function listEditedDoses({ previous, dosing }: EditContext, range: TimeRange): Occurrence[] {
  const start = createBoundary(range.start - DAY_MS);
  return listOccurrences(previous.id, [{ start, dosing }], range);
}

/** Compares with the timing last in effect, which a pause or a pending change does not replace. */
function isTimingChanged(context: EditContext): boolean {
  const { previous, dosing, now } = context;
  const period = listPeriods(previous).findLast(
    ({ start, dosing: { frequency } }) => start.time <= now && frequency !== 'asNeeded',
  );
  if (!period || !hasSameTimes(period.dosing, dosing)) return true;
  return getAnchorTime(period.dosing) !== getAnchorTime(dosing);
}

/** Returns a transition today, unless today has a log or it would gain or lose a dose. */
function findTransitionToday(context: EditContext): Transition | undefined {
  const { previous, logs, now } = context;
  const today = createDayRange(getWallDay(now));
  const previousDoses = listDoses([previous], logs, today);
  if (previousDoses.some(({ log }) => isRecorded(log) || log?.snoozedUntil)) return undefined;

  const start = createBoundary(now);
  const editedDoses = listEditedDoses(context, today);
  const remainingCount = editedDoses.filter(({ time }) => time >= start.time).length;
  const dailyCounts = [previousDoses.length, editedDoses.length];
  // The second candidate moves a dose that is due but not yet missed to its new time.
  const dueStart = createBoundary(Math.max(today.start, getDueWindowStart(now)));
  const previousEnd = [start, dueStart].find((end) => {
    const doseCount = previousDoses.filter(({ time }) => time < end.time).length + remainingCount;
    return doseCount >= Math.min(...dailyCounts) && doseCount <= Math.max(...dailyCounts);
  });
  return previousEnd && { previousEnd, start };
}

/** Omits a first dose that would come too soon, as when a weekly dose moves to the next day. */
function omitEarlyFirstDose(context: EditContext, transition: Transition): Transition {
  const { previous, logs, now } = context;
  const { previousEnd, start } = transition;
  const pastWeek = { start: previousEnd.time - WEEK_MS, end: previousEnd.time };
  const lastDose = listDoses([previous], logs, pastWeek).findLast(
    (dose) => !['missed', 'skipped'].includes(getDoseState(dose, now)),
  );
  const nextWeeks = { start: start.time, end: start.time + 3 * WEEK_MS };
  const times = listEditedDoses(context, nextWeeks).map(({ time }) => time);
  const [firstTime] = times;
  if (!lastDose || firstTime === undefined) return transition;

  const intervals = times.map((time, index) => (times[index + 1] ?? Infinity) - time);
  const isTooSoon = firstTime - lastDose.time < Math.min(...intervals) * MINIMUM_INTERVAL_RATIO;
  return isTooSoon ? { previousEnd, start: createBoundary(firstTime + MINUTE_MS) } : transition;
}

/** Returns when the edited `dosing` replaces that of `previous`. */
export function selectTransition(context: EditContext): Transition {
  const currentMinute = createBoundary(context.now);
  if (context.dosing.frequency === 'asNeeded' || !isTimingChanged(context)) {
    return { previousEnd: currentMinute, start: currentMinute };
  }
  const tomorrow = createWallBoundary(getWallDay(context.now) + DAY_MS);
  const transition = findTransitionToday(context) ?? { previousEnd: tomorrow, start: tomorrow };
  return omitEarlyFirstDose(context, transition);
}
