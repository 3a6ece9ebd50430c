import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';

import type {
  Color,
  Finding,
  ProfileSection,
  ScreenedMedicine,
  ScreeningResult,
  UnassessedInput,
} from '@/api/generated';

import type { AlertState } from './alert-state';
import { findAssessment, getAlertState } from './assessment';

const COLORS: Color[] = ['red', 'orange', 'grey', 'green'];

export interface FindingGroup {
  color: Color;
  findings: Finding[];
}

export interface UnassessedMedicine extends ScreenedMedicine {
  /** The substances without content. The server names them only for a subject. */
  substanceGaps: UnassessedInput[];
}

export interface ScreeningGaps {
  medicines: UnassessedMedicine[];
  unresolvedEntries: UnassessedInput[];
  /** Those that prevent a green come first, because the summary names only a few. */
  withheldSections: ProfileSection[];
}

export function isAlertColor(color: Color | undefined): color is 'red' | 'orange' {
  return color === 'red' || color === 'orange';
}

/** One medicine without a patient has no findings only because it was compared with nothing. */
export function hasComparison({ hasPatient, medicines }: ScreeningResult): boolean {
  return hasPatient || medicines.length > 1;
}

export function getScreeningState(result: ScreeningResult): AlertState {
  if (result.color !== 'green') return result.color;
  if (!hasComparison(result)) return 'grey';
  const hasGaps = result.assessments.some(({ unassessedInputs }) => unassessedInputs.length > 0);
  return hasGaps ? 'partial' : 'green';
}

/** Returns the state of one screened product, which is grey until `result` arrives. */
export function getSubjectState(
  result: ScreeningResult | undefined,
  subjectId: string,
): AlertState {
  return getAlertState(findAssessment(result, subjectId), !!result && hasComparison(result));
}

/** Returns the groups worst first, each in the order of `findings`. */
export function groupFindingsByColor(findings: Finding[]): FindingGroup[] {
  const findingsByColor = groupBy(findings, 'color');
  return COLORS.flatMap((color) =>
    findingsByColor[color] ? { color, findings: findingsByColor[color] } : [],
  );
}

/** Returns each gap once, although the server repeats it for every subject that it affects. */
export function collectGaps(result: ScreeningResult): ScreeningGaps {
  const listSubstanceGaps = (subjectId: string): UnassessedInput[] =>
    (findAssessment(result, subjectId)?.unassessedInputs ?? []).filter(
      ({ reason }) => reason === 'noContent',
    );

  return {
    medicines: result.medicines
      .filter(({ isAssessed }) => !isAssessed)
      .map((medicine) => ({ ...medicine, substanceGaps: listSubstanceGaps(medicine.subjectId) })),
    unresolvedEntries: result.profileGaps.filter(({ reason }) => reason === 'unresolvedEntry'),
    withheldSections: orderBy(result.profileGaps, 'preventsGreen', 'desc').flatMap(
      ({ reason, section }) => (reason === 'sectionNotShared' && section ? section : []),
    ),
  };
}
