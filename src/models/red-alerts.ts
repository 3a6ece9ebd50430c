import type { ScreeningResult } from '@/api/generated';

import { findAssessment, listSubjectFindings } from './assessment';
import type { Medication } from './records';

export interface RedAlert {
  medication: Medication;
  /** One for the medication and one for each red finding, so that a new reason is a new alert. */
  keys: string[];
}

export function listRedAlerts(
  medications: Medication[],
  result: ScreeningResult | undefined,
): RedAlert[] {
  return medications
    .filter(({ id, active }) => {
      const assessment = findAssessment(result, id);
      return active && assessment?.color === 'red' && assessment.isCurrent;
    })
    .map((medication) => {
      const findingKeys = listSubjectFindings(result, medication.id)
        .filter(({ color }) => color === 'red')
        .map(({ ruleRef }) => `${medication.id}/${ruleRef}`);
      return { medication, keys: [medication.id, ...findingKeys] };
    });
}
