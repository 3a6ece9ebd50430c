import type { Medication } from '@/models/records';
import { exceedsWeeklyDosing } from '@/models/weekly-dosing';
import { buildMedication, buildProduct } from '@test/builders/records';

test.each<[Partial<Medication>, boolean]>([
  [{ frequency: 'daily' }, true],
  [{ frequency: 'everyXHours', intervalHours: 72 }, true],
  [{ frequency: 'everyXHours', intervalHours: 168 }, false],
  [{ frequency: 'weekly', weekdays: [1, 4] }, true],
  [{ frequency: 'weekly', weekdays: [1], times: ['08:00', '20:00'] }, false],
])('%j exceeds weekly dosing: %s', (schedule, expected) => {
  const product = buildProduct({ isUsuallyWeekly: true });

  expect(exceedsWeeklyDosing(product, buildMedication(schedule))).toBe(expected);
});
