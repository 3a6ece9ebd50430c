import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { countDoses, groupDosesByDay, type DoseCounts, type DoseDay } from './dose-days';
import { getMedicationName, type DoseLog, type Medication } from './records';
import {
  createDayRange,
  DAY_MS,
  getDoseState,
  getReminderTime,
  getWallDay,
  isInUse,
  listDoses,
  listUpcomingDoses,
  MINUTE_MS,
  MISSED_AFTER_MS,
  type Dose,
  type TimeRange,
} from './schedule';

const WEEK_DAY_COUNT = 7;

export type DayStatus = 'empty' | 'inProgress' | 'allTaken' | 'someTaken' | 'noneTaken';
type DayPeriod = 'morning' | 'afternoon' | 'evening';

export interface WeekDay extends DoseDay {
  counts: DoseCounts;
  status: DayStatus;
}

export interface DoseGroup {
  time: number;
  doses: Dose[];
  /** The doses that are due or snoozed. */
  openDoses: Dose[];
}

export interface DayAgenda {
  groups: DoseGroup[];
  counts: DoseCounts;
  /** When the next upcoming or snoozed dose becomes due. */
  nextTime: number | undefined;
}

export interface AsNeededMedication {
  medication: Medication;
  /** Undefined when no dose was taken during the week. */
  lastTakenTime: number | undefined;
}

/** Returns the range of the week that ends with the day of `now`. */
export function getWeekRange(now: number): TimeRange {
  return createDayRange(getWallDay(now) - (WEEK_DAY_COUNT - 1) * DAY_MS, WEEK_DAY_COUNT);
}

function getDayStatus({ total, upcoming, due, snoozed, taken }: DoseCounts): DayStatus {
  if (total === 0) return 'empty';
  if (upcoming + due + snoozed > 0) return 'inProgress';
  if (taken === total) return 'allTaken';
  return taken > 0 ? 'someTaken' : 'noneTaken';
}

/** Returns the days of `getWeekRange(now)`, earliest first. */
export function createWeek(medications: Medication[], logs: DoseLog[], now: number): WeekDay[] {
  const range = getWeekRange(now);
  const doseDays = groupDosesByDay(listDoses(medications, logs, range));
  return Array.from({ length: WEEK_DAY_COUNT }, (_, index) => {
    const wallDay = getWallDay(range.start) + index * DAY_MS;
    const doses = doseDays.find((day) => day.wallDay === wallDay)?.doses ?? [];
    const counts = countDoses(doses, now);
    return { wallDay, doses, counts, status: getDayStatus(counts) };
  });
}

function listDayDoses(week: WeekDay[], wallDay: number): Dose[] {
  return week.find((day) => day.wallDay === wallDay)?.doses ?? [];
}

/** After midnight, today also lists yesterday's doses until they would be missed. */
export function createDayAgenda(week: WeekDay[], wallDay: number, now: number): DayAgenda {
  const previousDoses = wallDay === getWallDay(now) ? listDayDoses(week, wallDay - DAY_MS) : [];
  const doses = [
    ...previousDoses.filter((dose) => now < dose.time + MISSED_AFTER_MS || isOpenDose(dose, now)),
    ...listDayDoses(week, wallDay),
  ];
  const dosesByMinute = groupBy(doses, ({ time }) => Math.floor(time / MINUTE_MS));
  const groups = Object.entries(dosesByMinute).map(([minute, groupDoses]) => ({
    time: Number(minute) * MINUTE_MS,
    doses: groupDoses,
    openDoses: groupDoses.filter((dose) => isOpenDose(dose, now)),
  }));
  const laterTimes = doses
    .filter((dose) => ['upcoming', 'snoozed'].includes(getDoseState(dose, now)))
    .map(getReminderTime);
  return {
    groups: sortBy(groups, 'time'),
    counts: countDoses(doses, now),
    nextTime: sortBy(laterTimes)[0],
  };
}

/** Returns the time of the first dose in the 7 days after the day of `now`. */
export function findNextDoseTime(medications: Medication[], now: number): number | undefined {
  const range = createDayRange(getWallDay(now) + DAY_MS, WEEK_DAY_COUNT);
  return listUpcomingDoses(medications, [], range)[0]?.time;
}

export function isOpenDose(dose: Dose, now: number): boolean {
  return ['due', 'snoozed'].includes(getDoseState(dose, now));
}

export function listAsNeededMedications(
  medications: Medication[],
  week: WeekDay[],
  now: number,
): AsNeededMedication[] {
  const takenDoses = week.flatMap(({ doses }) =>
    doses.filter(({ log }) => log?.status === 'taken'),
  );
  return medications
    .filter((medication) => medication.frequency === 'asNeeded' && isInUse(medication, now))
    .sort((first, second) => getMedicationName(first).localeCompare(getMedicationName(second)))
    .map((medication) => {
      const doses = takenDoses.filter((dose) => dose.medication.id === medication.id);
      return { medication, lastTakenTime: sortBy(doses.map(getTakenTime)).at(-1) };
    });
}

export function getTakenTime({ log, time }: Dose): number {
  return log?.actedAt ? Date.parse(log.actedAt) : time;
}

export function getDayPeriod(now: number): DayPeriod {
  const hour = new Date(now).getHours();
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}
