import { randomUUID } from 'node:crypto';

import type { ProductSummary, UserResponse } from '@/api/generated';
import type { DoseLog, Medication, ProfileEntry, ReactionReport } from '@/models/records';

const VERSION = { updatedAt: '2027-01-01T00:00:00.000Z', deletedAt: null };

export function buildUser(overrides: Partial<UserResponse> = {}): UserResponse {
  return {
    id: randomUUID(),
    email: 'layla@example.com',
    displayName: 'Layla Hassan',
    role: 'patient',
    status: 'active',
    locale: 'en',
    timeZone: 'UTC',
    licenceNo: null,
    createdAt: VERSION.updatedAt,
    ...overrides,
  };
}

export function buildProduct(overrides: Partial<ProductSummary> = {}): ProductSummary {
  return {
    id: randomUUID(),
    tradeName: 'Amoxil',
    strength: '500 mg',
    doseForm: 'capsule',
    route: 'oral',
    substances: [{ id: randomUUID(), nameEn: 'Amoxicillin', nameAr: 'أموكسيسيلين' }],
    isAssessed: true,
    isUsuallyWeekly: false,
    ...overrides,
  };
}

export function buildProfileEntry(overrides: Partial<ProfileEntry> = {}): ProfileEntry {
  return {
    ...VERSION,
    id: randomUUID(),
    kind: 'allergy',
    label: 'Penicillins',
    code: 'penicillins',
    note: null,
    ...overrides,
  };
}

export function buildMedication(overrides: Partial<Medication> = {}): Medication {
  return {
    ...VERSION,
    id: randomUUID(),
    productId: overrides.product?.id ?? null,
    product: null,
    freeName: overrides.product ? null : 'Herbal syrup',
    doseAmount: 5,
    doseUnit: 'mg',
    frequency: 'daily',
    intervalHours: null,
    intervalAnchorAt: null,
    times: ['08:00'],
    weekdays: [],
    effectiveFrom: null,
    effectiveFromOffsetMinutes: null,
    previousSchedules: [],
    startDate: '2027-01-01',
    endDate: null,
    active: true,
    ...overrides,
  };
}

export function buildDoseLog(overrides: Partial<DoseLog> = {}): DoseLog {
  return {
    ...VERSION,
    id: randomUUID(),
    medicationId: randomUUID(),
    scheduledAt: '2027-01-01T08:00:00.000Z',
    status: 'taken',
    actedAt: '2027-01-01T08:05:00.000Z',
    snoozedUntil: null,
    doseAmount: 5,
    doseUnit: 'mg',
    ...overrides,
  };
}

export function buildReport(
  overrides: Partial<Omit<ReactionReport, 'status' | 'reference'>> = {},
): ReactionReport {
  return {
    id: randomUUID(),
    medicationId: randomUUID(),
    medicineName: 'Amoxil',
    productId: null,
    description: 'An itchy rash on both arms',
    onset: '2027-01-02',
    serious: false,
    outcome: 'recovering',
    status: 'queued',
    reference: null,
    createdAt: VERSION.updatedAt,
    ...overrides,
  };
}
