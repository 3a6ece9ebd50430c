import sumBy from 'lodash/sumBy';

import type { Assessment, ProfileSection, ScreeningResult } from '@/api/generated';

const SECTION_GROUPS = {
  allergies: ['allergy', 'pastReaction'],
  conditions: ['condition', 'riskFactor'],
  background: ['history', 'familyHistory', 'lifestyle'],
} satisfies Record<string, ProfileSection[]>;

type InputGroup = keyof typeof SECTION_GROUPS | 'medications';

export interface CheckedInputCount {
  group: InputGroup;
  checkedCount: number;
  totalCount: number;
}

/** Counts, by group, the records that one medication was checked against. */
export function countCheckedInputs(
  { checkedSections }: ScreeningResult,
  { unassessedInputs, comparedMedicineCount }: Assessment,
): CheckedInputCount[] {
  function countSections(group: keyof typeof SECTION_GROUPS): CheckedInputCount {
    const isInGroup = ({ section }: { section: ProfileSection | null }): boolean =>
      SECTION_GROUPS[group].some((groupSection) => groupSection === section);
    const totalCount = sumBy(checkedSections.filter(isInGroup), 'recordCount');
    const gapCount = unassessedInputs.filter(isInGroup).length;
    return { group, totalCount, checkedCount: totalCount - gapCount };
  }

  const medicineGaps = unassessedInputs.filter(
    ({ reason }) => reason === 'otherMedicineUnassessed',
  );

  return [
    countSections('allergies'),
    countSections('conditions'),
    countSections('background'),
    {
      group: 'medications',
      totalCount: comparedMedicineCount,
      checkedCount: comparedMedicineCount - medicineGaps.length,
    },
  ];
}
