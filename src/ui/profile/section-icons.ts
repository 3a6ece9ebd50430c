import type { ProfileSection } from '@/api/generated';
import type { IconName } from '@/ui/components';

export const SECTION_ICONS: Record<ProfileSection, IconName> = {
  allergy: 'hand-left-outline',
  condition: 'pulse-outline',
  riskFactor: 'body-outline',
  pastReaction: 'flash-outline',
  history: 'time-outline',
  familyHistory: 'people-outline',
  lifestyle: 'cafe-outline',
  medications: 'medkit-outline',
};
