import sortBy from 'lodash/sortBy';

import type { ScreeningResult } from '@/api/generated';

import { ALERT_STATES, type AlertState } from './alert-state';
import { findAssessment } from './assessment';
import { getMedicationName, type Medication } from './records';

export interface MedicationListItem {
  medication: Medication;
  isStopped: boolean;
  /** Null once a stopped medication has left its washout period. */
  state: AlertState | null;
}

export interface StateCount {
  state: AlertState;
  count: number;
}

interface AssessmentSource {
  result: ScreeningResult | undefined;
  getMedicationState: (medicationId: string) => AlertState;
}

export function isMedicationStopped({ active, endDate }: Medication, today: string): boolean {
  return !active || (endDate !== null && endDate < today);
}

export function createListItem(
  medication: Medication,
  { result, getMedicationState }: AssessmentSource,
  today: string,
): MedicationListItem {
  const isStopped = isMedicationStopped(medication, today);
  // Only the server knows the washout period, so the badge stays until it reports the end.
  const hasWashedOut = isStopped && findAssessment(result, medication.id)?.isCurrent === false;
  return { medication, isStopped, state: hasWashedOut ? null : getMedicationState(medication.id) };
}

/** Sorts stopped medications last, and each group worst first and then by name. */
export function sortListItems(items: MedicationListItem[]): MedicationListItem[] {
  return sortBy(items, [
    ({ isStopped }) => isStopped,
    ({ state }) => (state ? ALERT_STATES.indexOf(state) : ALERT_STATES.length),
    ({ medication }) => getMedicationName(medication).toLowerCase(),
  ]);
}

/** Counts the states that occur in `items`, worst first. */
export function countStates(items: MedicationListItem[]): StateCount[] {
  return ALERT_STATES.map((state) => ({
    state,
    count: items.filter((item) => item.state === state).length,
  })).filter(({ count }) => count > 0);
}
