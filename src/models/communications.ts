import uniq from 'lodash/uniq';

import type { CommunicationResponse, SubstanceSummary } from '@/api/generated';

import { getMedicationName, type Medication } from './records';

export type Communication = CommunicationResponse;

export function isUnread({ readAt }: Communication): boolean {
  return readAt === null;
}

/** Names the user's own matching `medications`, or else every product and substance concerned. */
export function listMedicineNames(
  { medicationIds, products, substances }: Communication,
  medications: Medication[],
  getSubstanceName: (substance: SubstanceSummary) => string,
): string[] {
  const matchingMedications = medications.filter(({ id }) => medicationIds.includes(id));
  return uniq(
    matchingMedications.length > 0
      ? matchingMedications.map(getMedicationName)
      : [...products.map(({ tradeName }) => tradeName), ...substances.map(getSubstanceName)],
  );
}
