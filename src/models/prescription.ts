import isEqual from 'lodash/isEqual';
import { z } from 'zod';

import type {
  Finding,
  PrescriptionItem,
  PrescriptionItemRequest,
  PrescriptionSummary,
  ProductSummary,
  ScreeningResult,
} from '@/api/generated';

import type { AlertState } from './alert-state';
import { getDefaultDoseUnit, type DoseUnit } from './dose-units';

const MAXIMUM_INSTRUCTION_LENGTH = 120;

const instructionSchema = z
  .string()
  .transform((text) => text.trim().replace(/\s+/g, ' '))
  .pipe(z.string().max(MAXIMUM_INSTRUCTION_LENGTH, 'prescriptions.item.tooLong'));

/** Both may be empty until the prescription is finalised. */
export const instructionsSchema = z.object({
  dose: instructionSchema,
  frequency: instructionSchema,
});

export type Instructions = z.infer<typeof instructionsSchema>;

export function isItemComplete({ dose, frequency }: Instructions): boolean {
  return dose !== '' && frequency !== '';
}

export function toItemRequests(items: PrescriptionItem[]): PrescriptionItemRequest[] {
  return items.map(({ productId, dose, frequency }) => ({ productId, dose, frequency }));
}

export function areItemsEqual(first: PrescriptionItem[], second: PrescriptionItem[]): boolean {
  return isEqual(toItemRequests(first), toItemRequests(second));
}

/** Returns shortcuts for typing. They follow the dosage form and are not dosing advice. */
export function listQuickDoses({
  doseForm,
}: ProductSummary): { doseAmount: number; doseUnit: DoseUnit }[] {
  const doseUnit = getDefaultDoseUnit(doseForm);
  if (!doseUnit) return [];
  const amounts = doseUnit === 'ml' ? [2.5, 5, 10] : [1, 2];
  return amounts.map((doseAmount) => ({ doseAmount, doseUnit }));
}

/** Includes the strength, without which a dose such as "1 tablet" is ambiguous. */
export function formatProductName({ tradeName, strength }: ProductSummary): string {
  return `${tradeName} ${strength}`.trim();
}

export function listRedFindings({ findings }: ScreeningResult): Finding[] {
  return findings.filter(({ color }) => color === 'red');
}

/** Returns null for a draft, and once access has ended. */
export function getPrescriptionState(prescription: PrescriptionSummary): AlertState | null {
  const { color, isPartlyChecked, patientId, items } = prescription;
  if (color !== 'green') return color;
  // One medicine without a patient was compared with nothing.
  if (patientId === null && items.length < 2) return 'grey';
  return isPartlyChecked ? 'partial' : 'green';
}
