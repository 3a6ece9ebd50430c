import { z } from 'zod';

import { zFrequency, zProductSummary } from '@/api/generated/zod.gen';

import { normalizeDigits } from './digits';
import { parseDoseAmount } from './dose-amount';
import type { Medication } from './records';
import { HOURS_PER_WEEK } from './weekly-dosing';

export const DEFAULT_TIME = '08:00';
export const MAXIMUM_TIME_COUNT = 24;
export const INTERVAL_PRESETS = [4, 6, 8, 12];
/** The usual times for one to four doses a day. */
export const DAILY_PRESETS = [
  [DEFAULT_TIME],
  [DEFAULT_TIME, '20:00'],
  [DEFAULT_TIME, '14:00', '20:00'],
  [DEFAULT_TIME, '12:00', '16:00', '20:00'],
];
const MAXIMUM_USUAL_PILL_COUNT = 10;

/** Returns NaN unless `text` is a whole number. */
export function parseIntervalHours(text: string): number {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

const fieldsSchema = z.object({
  medicine: z.object({ product: zProductSummary.nullable(), freeName: z.string().nullable() }),
  doseAmount: z.string(),
  doseUnit: z.string(),
  frequency: zFrequency,
  intervalHours: z.string(),
  times: z.array(z.string()),
  weekdays: z.array(z.number()),
  startDate: z.string(),
  endDate: z.string().nullable(),
});

export type MedicationFormValues = z.input<typeof fieldsSchema>;
export type MedicineChoice = Pick<Medication, 'product' | 'freeName'>;

function validateFields(values: MedicationFormValues, context: z.RefinementCtx): void {
  const { medicine, frequency, times, startDate, endDate } = values;
  const doseError = parseDoseAmount(values.doseAmount).error;
  const intervalHours = parseIntervalHours(values.intervalHours);
  const hasTimeList = frequency === 'daily' || frequency === 'weekly';

  function addIssue(field: keyof MedicationFormValues, key: string): void {
    context.addIssue({ code: 'custom', path: [field], message: `medicationForm.error.${key}` });
  }

  if (!medicine.product && !medicine.freeName) addIssue('medicine', 'medicine');
  if (doseError) addIssue('doseAmount', `dose.${doseError}`);
  if (!values.doseUnit) addIssue('doseUnit', 'unit');
  if (frequency === 'everyXHours' && !(intervalHours >= 1 && intervalHours <= HOURS_PER_WEEK)) {
    addIssue('intervalHours', 'interval');
  }
  if (hasTimeList && new Set(times).size < times.length) addIssue('times', 'duplicateTime');
  if (frequency === 'weekly' && values.weekdays.length === 0) addIssue('weekdays', 'weekdays');
  if (endDate && endDate < startDate) addIssue('endDate', 'endDate');
}

/** Every rule is in one refinement, so that one submission reports every invalid field. */
export const medicationFormSchema = fieldsSchema
  .superRefine(validateFields)
  .transform(({ medicine, ...values }) => {
    const isInterval = values.frequency === 'everyXHours';
    return {
      ...values,
      ...medicine,
      doseAmount: parseDoseAmount(values.doseAmount).amount ?? NaN,
      intervalHours: isInterval ? parseIntervalHours(values.intervalHours) : null,
      times: isInterval ? values.times.slice(0, 1) : values.times,
    };
  });

export type MedicationDraft = z.output<typeof medicationFormSchema>;

export function createNewFormValues(today: string): MedicationFormValues {
  return {
    medicine: { product: null, freeName: null },
    doseAmount: '',
    doseUnit: '',
    frequency: 'daily',
    intervalHours: '',
    times: [DEFAULT_TIME],
    weekdays: [],
    startDate: today,
    endDate: null,
  };
}

export function createEditFormValues(medication: Medication): MedicationFormValues {
  const { product, freeName, doseUnit, frequency, times, weekdays, startDate, endDate } =
    medication;
  return {
    medicine: { product, freeName },
    doseAmount: String(medication.doseAmount),
    doseUnit,
    frequency,
    intervalHours: String(medication.intervalHours ?? ''),
    times: times.length > 0 ? times : [DEFAULT_TIME],
    weekdays,
    startDate,
    endDate,
  };
}

/** Returns the values that resume a stopped `medication`, from `today` if it ended earlier. */
export function createResumeFormValues(
  medication: Medication,
  today: string,
): MedicationFormValues {
  const { startDate, endDate } = medication;
  return {
    ...createEditFormValues(medication),
    startDate: endDate && endDate < today ? today : startDate,
    endDate: null,
  };
}

/** Detects a strength typed as the amount, as in "500 tablets". */
export function isUnusualPillCount(doseAmount: string, doseUnit: string): boolean {
  const { amount = 0 } = parseDoseAmount(doseAmount);
  return ['tablet', 'capsule'].includes(doseUnit) && amount > MAXIMUM_USUAL_PILL_COUNT;
}
