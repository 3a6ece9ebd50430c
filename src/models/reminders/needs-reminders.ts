import type { Medication } from '../records';
import { getWallDay, parseWallDay } from '../schedule';

/** True for an active medication with scheduled times that has not ended at `now`. */
export function needsReminders({ active, frequency, endDate }: Medication, now: number): boolean {
  const hasEnded = endDate !== null && parseWallDay(endDate) < getWallDay(now);
  return active && frequency !== 'asNeeded' && !hasEnded;
}
