import {
  createEditFormValues,
  isUnusualPillCount,
  medicationFormSchema,
  type MedicationFormValues,
} from '@/models/medication-form';
import { buildMedication } from '@test/builders/records';

const validValues = createEditFormValues(buildMedication({ startDate: '2027-01-10' }));

function listInvalidFields(overrides: Partial<MedicationFormValues>): unknown[] {
  const { error } = medicationFormSchema.safeParse({ ...validValues, ...overrides });
  return error?.issues.flatMap(({ path }) => path) ?? [];
}

test.each<[Partial<MedicationFormValues>, string[]]>([
  [{ medicine: { product: null, freeName: null }, doseUnit: '' }, ['medicine', 'doseUnit']],
  [{ doseAmount: '10001' }, ['doseAmount']],
  [{ times: ['08:00', '08:00'] }, ['times']],
  [{ frequency: 'weekly' }, ['weekdays']],
  [{ frequency: 'everyXHours', intervalHours: '1.5' }, ['intervalHours']],
  [{ frequency: 'everyXHours', intervalHours: '169' }, ['intervalHours']],
  [{ endDate: '2027-01-09' }, ['endDate']],
  [{ endDate: '2027-01-10' }, []],
])('%j has the invalid fields %j', (overrides, fields) => {
  expect(listInvalidFields(overrides)).toEqual(fields);
});

test('an interval in Arabic digits is parsed, and keeps only the first time', () => {
  const overrides = { frequency: 'everyXHours', intervalHours: '٨', times: ['08:00', '20:00'] };

  const draft = medicationFormSchema.parse({ ...validValues, ...overrides });

  expect(draft).toMatchObject({ intervalHours: 8, times: ['08:00'] });
});

test('500 is unusual for tablets, and not for milligrams', () => {
  expect(['tablet', 'mg'].map((unit) => isUnusualPillCount('500', unit))).toEqual([true, false]);
});
