import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';

import type { Finding, ScreenedMedicine, ScreeningResult } from '@/api/generated';

/** Worst first. */
export const PAIR_STATES = ['red', 'orange', 'unchecked', 'minor', 'clear'] as const;

export type PairState = (typeof PAIR_STATES)[number];

export interface MedicinePair {
  first: ScreenedMedicine;
  second: ScreenedMedicine;
  state: PairState;
  findings: Finding[];
}

export interface GridRow {
  medicine: ScreenedMedicine;
  /** One pair with each subject in an earlier row. */
  pairs: MedicinePair[];
}

export function createPairKey(firstId: string, secondId: string | null): string {
  return [firstId, secondId].sort().join();
}

function getPairState(findings: Finding[], isAssessed: boolean): PairState {
  if (findings.some(({ color }) => color === 'red')) return 'red';
  if (findings.some(({ color }) => color === 'orange')) return 'orange';
  if (!isAssessed) return 'unchecked';
  return findings.length > 0 ? 'minor' : 'clear';
}

/**
 * Returns a row for each subject, then one for each current medication. Two current medications
 * have no cell, because the server does not compare them with each other.
 */
export function buildInteractionGrid({ medicines, findings }: ScreeningResult): GridRow[] {
  const [subjects, currentMedications] = partition(medicines, 'isSubject');
  const findingsByPair = groupBy(findings, ({ subjectId, otherSubjectId }) =>
    createPairKey(subjectId, otherSubjectId),
  );

  function buildPair(first: ScreenedMedicine, second: ScreenedMedicine): MedicinePair {
    const pairFindings = findingsByPair[createPairKey(first.subjectId, second.subjectId)] ?? [];
    const state = getPairState(pairFindings, first.isAssessed && second.isAssessed);
    return { first, second, state, findings: pairFindings };
  }

  return [...subjects, ...currentMedications].map((medicine, rowIndex) => ({
    medicine,
    pairs: subjects.slice(0, rowIndex).map((subject) => buildPair(subject, medicine)),
  }));
}
