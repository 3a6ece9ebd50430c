import { toDateString } from './date-strings';
import type { MedicationDraft, MedicineChoice } from './medication-form';
import { isMedicationStopped } from './medication-list';
import type { DoseLog, Medication } from './records';
import { applyScheduleEdit } from './schedule';

export type MedicationFields = Omit<Medication, 'updatedAt' | 'deletedAt'>;

export interface EditContext {
  /** The stored medication; undefined for a new one. */
  previous: Medication | undefined;
  logs: DoseLog[];
  now: number;
  /** The ID to use when the edit creates a medication. */
  newId: string;
}

export interface MedicationChanges {
  saved: MedicationFields;
  /** The replaced medication, which keeps its dose history. */
  stopped?: MedicationFields;
  /** The replaced medication, when it has no history to keep. */
  deletedId?: string;
}

/** Matching or renaming free text is a correction. Any other change is another medicine. */
export function isReplacement({ productId }: Medication, { product }: MedicineChoice): boolean {
  return productId !== null && productId !== product?.id;
}

/** Returns whether `medication` has a log, or was in the patient's list before today. */
export function hasHistory(medication: Medication, logs: DoseLog[], now: number): boolean {
  const today = toDateString(new Date(now));
  const { effectiveFrom } = medication.previousSchedules[0] ?? medication;
  const isAddedToday = effectiveFrom !== null && toDateString(new Date(effectiveFrom)) >= today;
  if (logs.some(({ medicationId }) => medicationId === medication.id)) return true;
  return !isAddedToday && (medication.startDate < today || medication.previousSchedules.length > 0);
}

export function stopMedication(previous: Medication, endDate: string, now: number): Medication {
  const edit = { ...previous, endDate, active: false };
  return { ...previous, ...applyScheduleEdit(edit, { previous, logs: [], now }) };
}

function applyDraft(draft: MedicationDraft, context: EditContext): MedicationFields {
  const { previous, now, newId } = context;
  const { product, freeName, endDate } = draft;
  // Clearing the end date of a stopped medication, or moving it past today, resumes it.
  const active = !previous || previous.active || !endDate || endDate > toDateString(new Date(now));
  return {
    id: previous?.id ?? newId,
    productId: product?.id ?? null,
    product,
    freeName,
    ...applyScheduleEdit({ ...draft, active }, context),
  };
}

/** Returns the writes that save `draft`, without attributing past doses to another medicine. */
export function planMedicationChanges(
  draft: MedicationDraft,
  context: EditContext,
): MedicationChanges {
  const { previous, logs, now } = context;
  if (!previous || !isReplacement(previous, draft)) return { saved: applyDraft(draft, context) };

  const newContext = { ...context, previous: undefined };
  if (!hasHistory(previous, logs, now)) {
    return { saved: applyDraft(draft, newContext), deletedId: previous.id };
  }

  const today = toDateString(new Date(now));
  const includesToday = draft.startDate < today && (!draft.endDate || draft.endDate >= today);
  const saved = applyDraft(includesToday ? { ...draft, startDate: today } : draft, newContext);
  if (isMedicationStopped(previous, today)) return { saved };
  const endDate = previous.startDate > today ? previous.startDate : today;
  return { saved, stopped: stopMedication(previous, endDate, now) };
}

/** Returns the instant at which edited times take effect, if that is still to come. */
export function getPendingChangeTime(
  { effectiveFrom, active }: MedicationFields,
  now: number,
): number | undefined {
  const time = effectiveFrom ? Date.parse(effectiveFrom) : now;
  return active && time > now ? time : undefined;
}
