import { randomUUID } from 'node:crypto';

import type { GrantResponse, ProfessionalSummary, VocabularyItem } from '@/api/generated';

export function buildVocabularyItem(overrides: Partial<VocabularyItem> = {}): VocabularyItem {
  return {
    code: 'penicillins',
    kinds: ['allergy', 'pastReaction'],
    quickPickKinds: [],
    nameEn: 'Penicillins',
    nameAr: 'البنسلينات',
    synonyms: ['penicillin', 'بنسلين'],
    ...overrides,
  };
}

export function buildProfessional(
  overrides: Partial<ProfessionalSummary> = {},
): ProfessionalSummary {
  return {
    id: randomUUID(),
    displayName: 'Dr. Sara',
    role: 'doctor',
    licenceNo: 'MD-10421',
    ...overrides,
  };
}

export function buildGrant(overrides: Partial<GrantResponse> = {}): GrantResponse {
  const professional = overrides.professional ?? buildProfessional();
  return {
    id: randomUUID(),
    patientId: randomUUID(),
    professionalId: professional.id,
    professional,
    sections: ['condition'],
    expiresAt: null,
    status: 'active',
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}
