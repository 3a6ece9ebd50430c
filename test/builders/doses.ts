import { format } from 'date-fns/format';

import type { DoseLog, Medication } from '@/models/records';
import {
  applyScheduleEdit,
  createDayRange,
  createDoseLog,
  listDoses,
  parseWallDay,
  type Dose,
  type DoseAction,
  type ScheduleEdit,
} from '@/models/schedule';

import { buildDoseLog } from './records';

/** Parses "YYYY-MM-DD HH:mm" in the current time zone. */
export function parseLocalTime(text: string): number {
  return new Date(text.replace(' ', 'T')).getTime();
}

export function formatLocalTime(time: number): string {
  return format(time, 'yyyy-MM-dd HH:mm');
}

export function listDayDoses(
  medication: Medication,
  date: string,
  logs: DoseLog[] = [],
  dayCount = 1,
): Dose[] {
  return listDoses([medication], logs, createDayRange(parseWallDay(date), dayCount));
}

/** Returns the day's dose times as "HH:mm". */
export function listDayTimes(medication: Medication, date: string, logs: DoseLog[] = []): string[] {
  return listDayDoses(medication, date, logs).map(({ time }) => format(time, 'HH:mm'));
}

/** Returns the dose scheduled at the local time "YYYY-MM-DD HH:mm". */
export function getDose(medication: Medication, localTime: string, logs: DoseLog[] = []): Dose {
  const doses = listDayDoses(medication, localTime.slice(0, 10), logs);
  const dose = doses.find(({ time }) => formatLocalTime(time) === localTime);
  if (!dose) throw new Error(`No dose is scheduled at ${localTime}.`);
  return dose;
}

export function buildScheduledLog(
  medication: Medication,
  localTime: string,
  action: DoseAction = 'taken',
  localActionTime = localTime,
): DoseLog {
  return buildDoseLog(
    createDoseLog(getDose(medication, localTime), action, parseLocalTime(localActionTime)),
  );
}

export function editMedication(
  previous: Medication,
  changes: Partial<ScheduleEdit>,
  localTime: string,
  logs: DoseLog[] = [],
): Medication {
  const context = { previous, logs, now: parseLocalTime(localTime) };
  return { ...previous, ...applyScheduleEdit({ ...previous, ...changes }, context) };
}

/** Returns `medication` as the form stores it when it is added at `localTime`. */
export function addMedicationAt(medication: Medication, localTime: string): Medication {
  const context = { previous: undefined, logs: [], now: parseLocalTime(localTime) };
  return { ...medication, ...applyScheduleEdit(medication, context) };
}
