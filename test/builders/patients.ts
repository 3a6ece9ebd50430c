import { randomUUID } from 'node:crypto';

import type {
  PrescriptionItem,
  PrescriptionResponse,
  ProductSummary,
  SharedPatient,
} from '@/api/generated';
import { PROFILE_SECTIONS } from '@/models/profile/sections';

import { buildScreeningResult } from './screening';

export function buildSharedPatient(overrides: Partial<SharedPatient> = {}): SharedPatient {
  return {
    id: randomUUID(),
    displayName: 'Omar Harbi',
    sections: [...PROFILE_SECTIONS],
    expiresAt: null,
    endsAt: null,
    entries: [],
    medications: [],
    assessments: buildScreeningResult({ hasPatient: true }),
    ...overrides,
  };
}

export function buildPrescriptionItem(
  product: ProductSummary,
  overrides: Partial<PrescriptionItem> = {},
): PrescriptionItem {
  return {
    productId: product.id,
    product,
    dose: '1 tablet',
    frequency: 'Once a day',
    ...overrides,
  };
}

export function buildPrescription(
  overrides: Partial<PrescriptionResponse> = {},
): PrescriptionResponse {
  return {
    id: randomUUID(),
    status: 'draft',
    patientId: null,
    patientName: null,
    hasAccessEnded: false,
    items: [],
    color: null,
    isPartlyChecked: false,
    result: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    finalisedAt: null,
    ...overrides,
  };
}
