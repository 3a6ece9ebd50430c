import type { ProfileKind, ProfileSection } from '@/api/generated';

/** In display order. */
export const PROFILE_KINDS: readonly ProfileKind[] = [
  'allergy',
  'condition',
  'riskFactor',
  'pastReaction',
  'history',
  'familyHistory',
  'lifestyle',
];

/** The sections without which no medicine can be green. */
export const ESSENTIAL_SECTIONS = ['allergy', 'pastReaction', 'medications'] as const;

export type EssentialSection = (typeof ESSENTIAL_SECTIONS)[number];

/** Every unit of sharing, the essential ones first. */
export const PROFILE_SECTIONS: readonly ProfileSection[] = [
  ...new Set([...ESSENTIAL_SECTIONS, ...PROFILE_KINDS]),
];

export function isAllergyKind(kind: ProfileKind): boolean {
  return kind === 'allergy' || kind === 'pastReaction';
}
