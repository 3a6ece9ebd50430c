import { randomUUID } from 'node:crypto';

import type { ProductDetail, SectionResponse } from '@/api/generated';

import { buildProduct } from './records';

export function buildSection(overrides: Partial<SectionResponse> = {}): SectionResponse {
  return {
    id: randomUUID(),
    substanceId: null,
    type: 'indication',
    textEn: 'Treats bacterial infections.',
    textAr: 'يعالج العدوى البكتيرية.',
    ...overrides,
  };
}

export function buildProductDetail(overrides: Partial<ProductDetail> = {}): ProductDetail {
  const product = buildProduct(overrides);
  return {
    ...product,
    sourceRef: 'Saudi FDA register',
    sourceVersion: '2021',
    sections: [buildSection()],
    contentSources: product.substances.map(({ id }) => ({
      substanceId: id,
      sourceRef: 'US prescribing information',
      sourceVersion: '2026-08-31',
      reviewedAt: null,
    })),
    variants: [],
    ...overrides,
  };
}
