import { useState } from 'react';

import type { Finding } from '@/api/generated';
import { listNewRedFindings, type FindingBaseline } from '@/models/profile/red-findings';

import { useAssessments } from './use-assessments';
import { useRecords } from './use-stored-data';

interface NewRedFindings {
  findings: Finding[];
  /** Call before a profile change. Its findings appear when the server has assessed it. */
  captureBaseline: () => void;
  dismissFindings: () => void;
}

export function useNewRedFindings(): NewRedFindings {
  const { result } = useAssessments();
  const medications = useRecords('medications');
  const [baseline, setBaseline] = useState<FindingBaseline>({ medicationIds: [], findingIds: [] });
  const findings = listNewRedFindings(result, baseline);
  const redFindings = result?.findings.filter(({ color }) => color === 'red') ?? [];

  return {
    findings,
    captureBaseline: () =>
      setBaseline({
        medicationIds: medications.map(({ id }) => id),
        // The findings of an earlier change stay new until they are dismissed.
        findingIds: redFindings.filter((item) => !findings.includes(item)).map(({ id }) => id),
      }),
    dismissFindings: () =>
      setBaseline({ ...baseline, findingIds: redFindings.map(({ id }) => id) }),
  };
}
