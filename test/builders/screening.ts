import { randomUUID } from 'node:crypto';

import type { Assessment, Finding, ScreeningResult, UnassessedInput } from '@/api/generated';

export function buildAssessment(overrides: Partial<Assessment> = {}): Assessment {
  return {
    subjectId: randomUUID(),
    color: 'green',
    unassessedInputs: [],
    comparedMedicineCount: 0,
    isCurrent: true,
    ...overrides,
  };
}

export function buildGap(overrides: Partial<UnassessedInput> = {}): UnassessedInput {
  return {
    reason: 'otherMedicineUnassessed',
    preventsGreen: false,
    recordId: null,
    section: null,
    nameEn: 'Herbal syrup',
    nameAr: 'Herbal syrup',
    suggestions: [],
    ...overrides,
  };
}

export function buildFinding(overrides: Partial<Finding> = {}): Finding {
  return {
    id: randomUUID(),
    subjectId: randomUUID(),
    otherSubjectId: null,
    color: 'red',
    kind: 'allergy',
    reasonEn: 'You recorded an allergy to penicillins',
    reasonAr: 'سجّلت حساسية من البنسلينات',
    detailEn: 'This medicine contains amoxicillin.',
    detailAr: 'يحتوي هذا الدواء على أموكسيسيلين.',
    medicines: [],
    interaction: null,
    section: 'allergy',
    ruleRef: 'substance:amoxicillin',
    source: null,
    isReviewed: false,
    ...overrides,
  };
}

export function buildScreeningResult(overrides: Partial<ScreeningResult> = {}): ScreeningResult {
  return {
    color: 'green',
    findings: [],
    assessments: [],
    medicines: [],
    hasPatient: false,
    checkedSections: [],
    profileGaps: [],
    assessedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}
