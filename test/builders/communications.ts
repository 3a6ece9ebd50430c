import { randomUUID } from 'node:crypto';

import type { Communication } from '@/models/communications';

export function buildCommunication(overrides: Partial<Communication> = {}): Communication {
  return {
    id: randomUUID(),
    type: 'safetyCommunication',
    titleEn: 'New advice on rashes',
    titleAr: 'إرشادات جديدة بشأن الطفح',
    summaryEn: 'Tell your doctor about any rash.',
    summaryAr: 'أخبر طبيبك بأي طفح.',
    bodyUrl: 'https://example.com/advice.pdf',
    products: [],
    substances: [],
    publishedAt: '2027-01-02T09:00:00.000Z',
    updatedAt: null,
    readAt: null,
    medicationIds: [],
    ...overrides,
  };
}
