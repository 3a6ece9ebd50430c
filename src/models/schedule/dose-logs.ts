import type { DoseLog, Medication } from '../records';
import { isScheduledDoseId } from './dose-id';
import { isRecorded, type Dose } from './doses';
import { DAY_MS, fromWallTime, getWallDay, HOUR_MS, MINUTE_MS, parseTimeOfDay } from './wall-clock';

export const SNOOZE_MINUTES = 15;

/** "cleared" undoes a log. Deleting it instead would make the dose's ID unusable. */
export type DoseAction = 'taken' | 'skipped' | 'snoozed' | 'cleared';
export type DoseLogFields = Omit<DoseLog, 'updatedAt' | 'deletedAt'>;
type LoggableDose = Pick<Dose, 'id' | 'time' | 'doseAmount' | 'doseUnit'> & {
  medication: Pick<Medication, 'id'>;
};

/** Returns the fields for `saveRecord('doseLogs', …)` of an `action` performed at `actionTime`. */
export function createDoseLog(
  dose: LoggableDose,
  action: DoseAction,
  actionTime: number,
): DoseLogFields {
  const isRecording = action === 'taken' || action === 'skipped';
  const snoozeEnd = Math.max(actionTime, dose.time) + SNOOZE_MINUTES * MINUTE_MS;
  // An as-needed dose has no scheduled time, so correcting the time taken moves it.
  const isMoved = action === 'taken' && !isScheduledDoseId(dose.id, dose.medication.id);
  return {
    id: dose.id,
    medicationId: dose.medication.id,
    scheduledAt: new Date(isMoved ? actionTime : dose.time).toISOString(),
    status: isRecording ? action : 'pending',
    actedAt: isRecording ? new Date(actionTime).toISOString() : null,
    snoozedUntil: action === 'snoozed' ? new Date(snoozeEnd).toISOString() : null,
    doseAmount: dose.doseAmount,
    doseUnit: dose.doseUnit,
  };
}

/** `id` is a new random UUID. */
export function createAsNeededDose(medication: Medication, id: string, time: number): Dose {
  const { doseAmount, doseUnit } = medication;
  return { id, time, doseAmount, doseUnit, medication, log: undefined };
}

/** Returns the log that reverts any action on `dose`. A snooze is not restored. */
export function createUndoLog(dose: Dose, now: number): DoseLogFields {
  return dose.log && isRecorded(dose.log) ? dose.log : createDoseLog(dose, 'cleared', now);
}

/**
 * Returns when `dose` was taken, given only the time of day "HH:mm": on the dose's day, or across
 * midnight if that is near the dose. Returns undefined if that is later than `now`.
 */
export function resolveTakenTime(dose: Dose, timeString: string, now: number): number | undefined {
  const wallTime = getWallDay(dose.time) + parseTimeOfDay(timeString);
  const nearbyTimes = [wallTime + DAY_MS, wallTime - DAY_MS]
    .map(fromWallTime)
    .filter((time) => Math.abs(time - dose.time) <= 8 * HOUR_MS);
  return [...nearbyTimes, fromWallTime(wallTime)].find((time) => time <= now);
}
