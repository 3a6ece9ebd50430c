import isEqual from 'lodash/isEqual';

import type { DoseLog, Medication } from '../records';
import { getDueWindowStart } from './doses';
import {
  createPause,
  getDosing,
  isInUse,
  listPeriods,
  toSchedule,
  type Dosing,
  type Period,
  type ScheduleFields,
} from './periods';
import { hasSameTimes, selectTransition, type Transition } from './transition';
import {
  createBoundary,
  createWallBoundary,
  DAY_MS,
  fromWallTime,
  getWallDay,
  parseTimeOfDay,
  parseWallDay,
  type Boundary,
} from './wall-clock';

/** What the patient chooses. For everyXHours, `times[0]` is the time of the first dose. */
export type ScheduleEdit = Omit<Dosing, 'intervalAnchorAt'> &
  Pick<Medication, 'startDate' | 'endDate' | 'active'>;

interface ScheduleEditContext {
  /** The stored medication; undefined for a new one. */
  previous: Medication | undefined;
  /** At least the logs of the last 9 days. Those of other medications are ignored. */
  logs: DoseLog[];
  now: number;
}

function selectAnchorTime(edit: ScheduleEdit, { previous, now }: ScheduleEditContext): number {
  const timeOfDay = parseTimeOfDay(edit.times[0] ?? '00:00');
  const firstDay = parseWallDay(edit.startDate);
  const today = getWallDay(now);
  if (firstDay >= today) return fromWallTime(firstDay + timeOfDay);
  // A recent anchor keeps the chosen time of day, whatever clock changes followed `startDate`.
  if (24 % (edit.intervalHours ?? 24) === 0) return fromWallTime(today - DAY_MS + timeOfDay);
  if (!previous) return fromWallTime(firstDay + timeOfDay);
  const timeToday = fromWallTime(today + timeOfDay);
  return timeToday >= now ? timeToday : fromWallTime(today + DAY_MS + timeOfDay);
}

function createDosing(edit: ScheduleEdit, context: ScheduleEditContext): Dosing {
  const { doseAmount, doseUnit, frequency } = edit;
  const dosing: Dosing = {
    doseAmount,
    doseUnit,
    frequency,
    intervalHours: frequency === 'everyXHours' ? edit.intervalHours : null,
    intervalAnchorAt: null,
    times: frequency === 'asNeeded' ? [] : [...edit.times].sort(),
    weekdays: frequency === 'weekly' ? [...edit.weekdays].sort() : [],
  };
  if (frequency !== 'everyXHours') return dosing;

  const { previous, now } = context;
  if (previous && hasSameTimes(previous, dosing)) {
    const hasStarted = [previous, edit].every(
      ({ startDate }) => parseWallDay(startDate) < getWallDay(now),
    );
    if (hasStarted || previous.startDate === edit.startDate) {
      const { intervalAnchorAt } = getDosing(previous, previous.startDate);
      return { ...dosing, intervalAnchorAt };
    }
  }
  return { ...dosing, intervalAnchorAt: new Date(selectAnchorTime(edit, context)).toISOString() };
}

/** Applies the amount of `dosing` to every dose that is not yet missed at `now`. */
function applyAmount(periods: Period[], { doseAmount, doseUnit }: Dosing, now: number): Period[] {
  const start = createBoundary(getDueWindowStart(now));
  const pastPeriods = periods.filter((period) => period.start.time < start.time);
  const current = pastPeriods.at(-1)?.dosing;
  const isChanged = current && (current.doseAmount !== doseAmount || current.doseUnit !== doseUnit);
  const laterPeriods = [
    ...(isChanged ? [{ start, dosing: current }] : []),
    ...periods.slice(pastPeriods.length),
  ].map((period) => ({ ...period, dosing: { ...period.dosing, doseAmount, doseUnit } }));
  return [...pastPeriods, ...laterPeriods];
}

/** Returns where the previous schedule ends for a medication that is not in use after `edit`. */
function selectPreviousEnd({ active, endDate }: ScheduleEdit, now: number): Boundary {
  // A stop also cancels a due dose, so that Today never offers a stopped medication.
  const editBoundary = createBoundary(active ? now : getDueWindowStart(now));
  if (!endDate) return editBoundary;
  const endBoundary = createWallBoundary(parseWallDay(endDate) + DAY_MS);
  return endBoundary.time < editBoundary.time ? endBoundary : editBoundary;
}

function closePeriods(periods: Period[], { previousEnd, start }: Transition): Period[] {
  const keptPeriods = periods.filter((period) => period.start.time < previousEnd.time);
  const lastPeriod = keptPeriods.at(-1);
  if (lastPeriod && previousEnd.time < start.time) {
    keptPeriods.push(createPause(previousEnd, lastPeriod.dosing));
  }
  return keptPeriods.filter(
    ({ dosing }, index) => !isEqual(dosing, keptPeriods[index - 1]?.dosing),
  );
}

/**
 * Returns the schedule fields to store for a new, edited, stopped or resumed medication.
 *
 * No dose is added before `now`. Earlier doses stay as they were, except unrecorded ones after
 * `endDate`. A change of timing that would repeat or drop a dose is deferred: the returned
 * `effectiveFrom` is then later than `now`.
 */
export function applyScheduleEdit(
  edit: ScheduleEdit,
  context: ScheduleEditContext,
): ScheduleFields {
  const { previous, logs, now } = context;
  const { startDate, endDate, active } = edit;
  const dosing = createDosing(edit, context);
  const transition =
    previous && isInUse(edit, now)
      ? selectTransition({ previous, logs, dosing, now })
      : { previousEnd: selectPreviousEnd(edit, now), start: createBoundary(now) };
  const periods = previous ? applyAmount(listPeriods(previous), dosing, now) : [];
  return {
    ...toSchedule({ start: transition.start, dosing }),
    previousSchedules: closePeriods(periods, transition).map(toSchedule),
    startDate,
    endDate,
    active,
  };
}
