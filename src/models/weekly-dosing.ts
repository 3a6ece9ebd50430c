import type { ProductSummary } from '@/api/generated';

import type { Medication } from './records';

export const HOURS_PER_WEEK = 168;

/** Returns whether a product that is usually taken weekly is scheduled more often than that. */
export function exceedsWeeklyDosing(
  product: ProductSummary | null,
  schedule: Pick<Medication, 'frequency' | 'intervalHours' | 'weekdays'>,
): boolean {
  if (!product?.isUsuallyWeekly) return false;

  switch (schedule.frequency) {
    case 'daily':
      return true;
    case 'everyXHours':
      return (schedule.intervalHours ?? 0) < HOURS_PER_WEEK;
    case 'weekly':
      return schedule.weekdays.length > 1;
    case 'asNeeded':
      return false;
  }
}
