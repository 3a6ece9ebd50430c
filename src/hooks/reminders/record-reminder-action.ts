import noop from 'lodash/noop';

import { MAX_PENDING_COUNT } from '@/models/reminders/plan';
import type { Reminder, ReminderAction } from '@/models/reminders/reminder';
import { listUnrecordedDoses } from '@/models/reminders/response';
import { createDoseLog } from '@/models/schedule';
import type { UserSession } from '@/storage/session-manager';

import { handledReminderIdsKey } from './value-keys';

const SYNC_TIMEOUT_MS = 2000;

/**
 * Logs `action` for the unrecorded doses of `reminder` and returns their count. Returns null for
 * a repeated response, which Android can deliver, so that it cannot reverse a later undo.
 */
export async function recordReminderAction(
  { records, values, sync }: UserSession,
  reminder: Reminder,
  action: ReminderAction,
): Promise<number | null> {
  const handledIds = values.getValue(handledReminderIdsKey) ?? [];
  if (handledIds.includes(reminder.id)) return null;
  const actionTime = Date.now();

  // The last write wins, so a snooze would reopen a dose that another device recorded as taken.
  if (action === 'snoozed') {
    const timeout = new Promise((resolve) => setTimeout(resolve, SYNC_TIMEOUT_MS));
    await Promise.race([sync.requestSync(), timeout]);
  }

  const medications = records.listRecords('medications');
  const doses = listUnrecordedDoses(reminder, medications, records.listRecords('doseLogs'));
  await Promise.all(
    doses.map((dose) => records.saveRecord('doseLogs', createDoseLog(dose, action, actionTime))),
  );
  // The logs are on disk, so a failure here must not be reported as a lost dose.
  await values
    .setValue(handledReminderIdsKey, [...handledIds, reminder.id].slice(-MAX_PENDING_COUNT))
    .catch(noop);
  return doses.length;
}
