import type { Assessment, Finding, PatientAssessments, ScreeningResult } from '@/api/generated';

import type { AlertState } from './alert-state';

interface VersionedRecord {
  id: string;
  updatedAt: string;
}

/** Returns whether `result` was computed from exactly these versions of `records`. */
export function isAssessmentCurrent(
  result: PatientAssessments | undefined,
  records: VersionedRecord[],
): boolean {
  if (!result || Object.keys(result.inputVersions).length !== records.length) return false;
  return records.every(
    ({ id, updatedAt }) => Date.parse(result.inputVersions[id] ?? '') === Date.parse(updatedAt),
  );
}

/** Returns how to display the server's color. Only a current, complete result is solid green. */
export function getAlertState(assessment: Assessment | undefined, isCurrent: boolean): AlertState {
  if (!assessment) return 'grey';
  if (assessment.color !== 'green') return assessment.color;
  if (!isCurrent) return 'grey';
  return assessment.unassessedInputs.length > 0 ? 'partial' : 'green';
}

export function findAssessment(
  result: ScreeningResult | undefined,
  subjectId: string,
): Assessment | undefined {
  return result?.assessments.find((assessment) => assessment.subjectId === subjectId);
}

/** Returns the findings that color `subjectId`, worst first. */
export function listSubjectFindings(
  result: ScreeningResult | undefined,
  subjectId: string,
): Finding[] {
  return (result?.findings ?? []).filter(
    (finding) => finding.subjectId === subjectId || finding.otherSubjectId === subjectId,
  );
}
