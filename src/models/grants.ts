import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import type { GrantResponse, ProfileSection } from '@/api/generated';
import { zProfileSection } from '@/api/generated/zod.gen';

import { toDateString } from './date-strings';
import { ESSENTIAL_SECTIONS, type EssentialSection } from './profile/sections';
import { normalizeSearchText } from './search-text';

const ENDED_GRANT_COUNT = 5;

export const licenceLookupSchema = z.object({
  licenceNo: z
    .string()
    .trim()
    .max(40, 'sharing.error.licenceTooLong')
    .refine((text) => normalizeSearchText(text) !== '', 'sharing.error.licenceRequired'),
});

export const grantTermsSchema = z.object({
  sections: z.array(zProfileSection).min(1, 'sharing.error.noSection'),
  expiresAt: z
    .string()
    .nullable()
    .refine((date) => date === null || date >= toDateString(new Date()), 'sharing.error.pastDate'),
});

export type GrantTerms = z.infer<typeof grantTermsSchema>;

/** Returns the sections outside `sections` without which no medicine can be green. */
export function listWithheldEssentials(sections: ProfileSection[]): EssentialSection[] {
  return ESSENTIAL_SECTIONS.filter((section) => !sections.includes(section));
}

export function findActiveGrant(
  grants: GrantResponse[],
  professionalId: string,
): GrantResponse | undefined {
  return grants.find(
    (grant) => grant.status === 'active' && grant.professionalId === professionalId,
  );
}

/** Returns the latest grant of professionals who no longer have access. `grants` is latest first. */
export function listEndedGrants(grants: GrantResponse[]): GrantResponse[] {
  const endedGrants = grants.filter((grant) => !findActiveGrant(grants, grant.professionalId));
  return uniqBy(endedGrants, 'professionalId').slice(0, ENDED_GRANT_COUNT);
}
