import type { MedicationResponse } from '@/api/generated';
import { createDoseLog, HOUR_MS, MINUTE_MS, type DoseAction } from '@/models/schedule';
import { createWallClockDoseId } from '@/models/schedule/dose-id';

import type { Account } from './accounts';

// The browser's time zone, Asia/Riyadh, has no clock changes.
const UTC_OFFSET_MS = 3 * HOUR_MS;

/** Returns the browser's time "HH:mm", `daysAgo` days before the current UTC day. */
export function getBrowserTime(timeString: string, daysAgo = 0): Date {
  const day = new Date(Date.now() - daysAgo * 24 * HOUR_MS).toISOString().slice(0, 10);
  return new Date(`${day}T${timeString}:00+03:00`);
}

export async function addDoseLog(
  { api }: Account,
  medication: MedicationResponse,
  scheduledAt: Date,
  action: DoseAction = 'taken',
  delayMinutes = 4,
): Promise<void> {
  const time = scheduledAt.getTime();
  const id = createWallClockDoseId(medication.id, time + UTC_OFFSET_MS);
  const log = createDoseLog(
    { ...medication, id, time, medication },
    action,
    time + delayMinutes * MINUTE_MS,
  );
  await api.saveDoseLog({ path: { id }, body: { ...log, updatedAt: new Date().toISOString() } });
}
