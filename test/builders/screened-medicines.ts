import { randomUUID } from 'node:crypto';

import type { Color, Finding, ScreenedMedicine } from '@/api/generated';

import { buildFinding } from './screening';

export function buildScreenedMedicine(overrides: Partial<ScreenedMedicine> = {}): ScreenedMedicine {
  return {
    subjectId: randomUUID(),
    name: 'Zocor',
    isSubject: true,
    isAssessed: true,
    ...overrides,
  };
}

export function buildPairFinding(
  first: ScreenedMedicine,
  second: ScreenedMedicine,
  color: Exclude<Color, 'grey'> = 'red',
): Finding {
  return buildFinding({
    subjectId: first.subjectId,
    otherSubjectId: second.subjectId,
    color,
    kind: 'interaction',
    detailEn: null,
    detailAr: null,
    section: null,
    interaction: {
      severity: ({ red: 'major', orange: 'moderate', green: 'minor' } as const)[color],
      consequenceEn: `Consequence of ${first.name} with ${second.name}.`,
      consequenceAr: 'يزيد خطر النزيف.',
      precautionEn: 'Avoid the combination.',
      precautionAr: 'تجنب الجمع.',
      monitoringEn: 'Watch for bruising.',
      monitoringAr: 'راقب الكدمات.',
    },
  });
}
