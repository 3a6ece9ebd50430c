import { z } from 'zod';

import type { ReactionOutcome } from '@/api/generated';
import { zReactionOutcome } from '@/api/generated/zod.gen';
import { toDateString } from '@/models/date-strings';
import { getMedicationName, type Medication, type ReactionReport } from '@/models/records';

export const MINIMUM_ONSET = '1900-01-01';
export const MAXIMUM_DESCRIPTION_LENGTH = 2000;
const MINIMUM_DESCRIPTION_LENGTH = 10;

export interface ReportFormValues {
  /** The whole record, so that the report survives its deletion on another device. */
  medication: Medication | null;
  description: string;
  onset: string | null;
  serious: boolean | null;
  outcome: ReactionOutcome | null;
}

// The server refuses NUL.
function cleanDescription(text: string): string {
  return text.replaceAll('\0', '').trim();
}

/** Counts code points after trimming, as the server does. */
export function countDescriptionLength(text: string): number {
  return [...cleanDescription(text)].length;
}

function requireValue<Value>(
  schema: z.ZodType<Value, Value>,
  message: string,
): z.ZodType<Value, Value | null> {
  return schema.nullable().refine((value): value is NonNullable<Value> => value !== null, message);
}

export const reportFormSchema = z.object({
  medication: requireValue(z.custom<Medication>(), 'reports.error.medication'),
  description: z
    .string()
    .refine(
      (text) => countDescriptionLength(text) >= MINIMUM_DESCRIPTION_LENGTH,
      'reports.error.descriptionTooShort',
    )
    .refine(
      (text) => countDescriptionLength(text) <= MAXIMUM_DESCRIPTION_LENGTH,
      'reports.error.descriptionTooLong',
    )
    .transform(cleanDescription),
  onset: requireValue(
    z
      .string()
      .refine((onset) => onset >= MINIMUM_ONSET, 'reports.error.onset')
      .refine((onset) => onset <= toDateString(new Date()), 'reports.error.futureOnset'),
    'reports.error.onset',
  ),
  serious: requireValue(z.boolean(), 'reports.error.serious'),
  outcome: requireValue(zReactionOutcome, 'reports.error.outcome'),
});

export type ReportDraft = z.output<typeof reportFormSchema>;

/** Returns a blank form, or the answers of `previous`. */
export function createReportFormValues(
  medication: Medication | undefined,
  previous?: ReactionReport,
): ReportFormValues {
  return {
    medication: medication ?? null,
    description: previous?.description ?? '',
    onset: previous?.onset ?? null,
    serious: previous?.serious ?? null,
    outcome: previous?.outcome ?? null,
  };
}

export function createQueuedReport(
  id: string,
  { medication, ...answers }: ReportDraft,
  now: Date,
): ReactionReport {
  return {
    ...answers,
    id,
    medicationId: medication.id,
    medicineName: getMedicationName(medication),
    productId: medication.productId,
    status: 'queued',
    reference: null,
    createdAt: now.toISOString(),
  };
}
