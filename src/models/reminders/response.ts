import type { DoseLog, Medication } from '../records';
import { DAY_MS, isRecorded, listDoses, type Dose } from '../schedule';
import type { Reminder } from './reminder';

/** Covers a dose that a snooze, or travel across time zones, has moved from its reminder's time. */
const SEARCH_MARGIN_MS = 2 * DAY_MS;

/** Returns the doses of `reminder` that are still scheduled and are neither taken nor skipped. */
export function listUnrecordedDoses(
  reminder: Reminder,
  medications: Medication[],
  logs: DoseLog[],
): Dose[] {
  const doseIds = new Set(reminder.doses.map(({ id }) => id));
  const range = { start: reminder.time - SEARCH_MARGIN_MS, end: reminder.time + SEARCH_MARGIN_MS };
  return listDoses(medications, logs, range).filter(
    ({ id, log }) => doseIds.has(id) && !isRecorded(log),
  );
}
