import type { Finding, ScreeningResult } from '@/api/generated';
import { findAssessment } from '@/models/assessment';

/** The state before a profile change. */
export interface FindingBaseline {
  medicationIds: string[];
  findingIds: string[];
}

/** Returns the red findings that the profile added to current medications since `baseline`. */
export function listNewRedFindings(
  result: ScreeningResult | undefined,
  baseline: FindingBaseline,
): Finding[] {
  return (result?.findings ?? []).filter(
    ({ id, color, subjectId, otherSubjectId }) =>
      color === 'red' &&
      otherSubjectId === null &&
      !baseline.findingIds.includes(id) &&
      baseline.medicationIds.includes(subjectId) &&
      findAssessment(result, subjectId)?.isCurrent,
  );
}
