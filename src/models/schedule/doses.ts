import groupBy from 'lodash/groupBy';

import { getMedicationName, type DoseLog, type Medication } from '../records';
import { getLoggedWallTime, isScheduledDoseId } from './dose-id';
import { listOccurrences, type Occurrence } from './occurrences';
import { listPeriods } from './periods';
import { DAY_MS, fromWallTime, HOUR_MS, MINUTE_MS, type TimeRange } from './wall-clock';

export const MISSED_AFTER_MS = 2 * HOUR_MS;

/** `id` is also the ID of the dose's log, and `time` is when the dose is scheduled. */
export interface Dose extends Occurrence {
  medication: Medication;
  log: DoseLog | undefined;
}

export interface UpcomingDose extends Dose {
  /** The end of the snooze, or else `time`. */
  reminderTime: number;
}

export type DoseState =
  'upcoming' | 'due' | 'snoozed' | 'missed' | 'taken' | 'takenLate' | 'skipped';

/** Returns the earliest scheduled time of a dose that is not yet missed at `now`. */
export function getDueWindowStart(now: number): number {
  return now - MISSED_AFTER_MS + MINUTE_MS;
}

export function isRecorded(log: DoseLog | undefined): boolean {
  return log?.status === 'taken' || log?.status === 'skipped';
}

export function isAsNeededDose({ id, medication }: Dose): boolean {
  return !isScheduledDoseId(id, medication.id);
}

/** Returns the dose of `log`. A daily or weekly one keeps its day and time after travel. */
function createLoggedDose(medication: Medication, log: DoseLog): Dose {
  const wallTime = getLoggedWallTime(log);
  const time = wallTime === undefined ? Date.parse(log.scheduledAt) : fromWallTime(wallTime);
  return { id: log.id, time, doseAmount: log.doseAmount, doseUnit: log.doseUnit, medication, log };
}

function listMedicationDoses(medication: Medication, logs: DoseLog[], range: TimeRange): Dose[] {
  const logsById = new Map(logs.map((log) => [log.id, log]));
  const unrecordedDoses = listOccurrences(medication.id, listPeriods(medication), range)
    .map((occurrence) => ({ ...occurrence, medication, log: logsById.get(occurrence.id) }))
    .filter(({ log }) => !isRecorded(log));
  const recordedDoses = logs
    .filter(isRecorded)
    .map((log) => createLoggedDose(medication, log))
    .filter(({ time }) => time >= range.start && time < range.end);
  return [...unrecordedDoses, ...recordedDoses];
}

/** Returns the `scheduledAt` range of the logs that can belong to doses in `range`, after travel. */
export function getLogRange({ start, end }: TimeRange): TimeRange {
  return { start: start - 2 * DAY_MS, end: end + 2 * DAY_MS };
}

/**
 * Returns the scheduled and the recorded doses in `range`, by time and then by name.
 * `logs` must cover `getLogRange(range)`.
 */
export function listDoses(medications: Medication[], logs: DoseLog[], range: TimeRange): Dose[] {
  const logsByMedicationId = groupBy(logs, 'medicationId');
  return [...medications]
    .sort((first, second) => getMedicationName(first).localeCompare(getMedicationName(second)))
    .flatMap((medication) =>
      listMedicationDoses(medication, logsByMedicationId[medication.id] ?? [], range),
    )
    .sort((first, second) => first.time - second.time);
}

/** Returns the end of the dose's snooze, or else its scheduled time. */
export function getReminderTime({ log, time }: Dose): number {
  return log?.snoozedUntil ? Math.max(time, Date.parse(log.snoozedUntil)) : time;
}

/** Returns the unrecorded doses whose time, or end of snooze, is in `range`, earliest first. */
export function listUpcomingDoses(
  medications: Medication[],
  logs: DoseLog[],
  range: TimeRange,
): UpcomingDose[] {
  const activeMedications = medications.filter(({ active }) => active);
  return listDoses(activeMedications, logs, { start: range.start - DAY_MS, end: range.end })
    .filter(({ log }) => !isRecorded(log))
    .map((dose) => ({ ...dose, reminderTime: getReminderTime(dose) }))
    .filter(({ reminderTime }) => reminderTime >= range.start && reminderTime < range.end)
    .sort((first, second) => first.reminderTime - second.reminderTime);
}

export function getDoseState(dose: Dose, now: number): DoseState {
  const { log, time } = dose;
  if (log?.status === 'skipped') return 'skipped';
  if (log?.status === 'taken') {
    const delay = Date.parse(log.actedAt ?? log.scheduledAt) - Date.parse(log.scheduledAt);
    return delay >= MISSED_AFTER_MS ? 'takenLate' : 'taken';
  }
  if (now < time) return 'upcoming';
  if (now < getReminderTime(dose)) return 'snoozed';
  return now < time + MISSED_AFTER_MS ? 'due' : 'missed';
}
