import { millisecondsInHour } from 'date-fns/constants';

import type { ProfileSection, SharedPatientSummary } from '@/api/generated';

import { PROFILE_SECTIONS } from './profile/sections';

type Access = Pick<SharedPatientSummary, 'sections' | 'endsAt'>;

const OVERDUE_CHECK_DELAY_MS = 10_000;

export function listWithheldSections({ sections }: Access): ProfileSection[] {
  return PROFILE_SECTIONS.filter((section) => !sections.includes(section));
}

/** Returns whether access just ended or narrowed. Null is ended, and undefined is not loaded. */
export function hasLostAccess(
  previous: Access | null | undefined,
  current: Access | null,
): boolean {
  if (current === null) return previous !== null;
  return !!previous?.sections.some((section) => !current.sections.includes(section));
}

export function hasAccessExpired({ endsAt }: Access, now: number): boolean {
  return endsAt !== null && Date.parse(endsAt) <= now;
}

/** Returns when to ask the server again, since it sends no event at the instant `endsAt`. */
export function getExpiryCheckDelay(accesses: Access[], now: number): number | false {
  const endTimes = accesses.flatMap(({ endsAt }) => (endsAt ? Date.parse(endsAt) : []));
  if (endTimes.length === 0) return false;
  const remainingMs = Math.min(...endTimes) - now;
  // A device whose clock is ahead of the server's still has access after `endsAt`.
  if (remainingMs <= 0) return OVERDUE_CHECK_DELAY_MS;
  // A timer longer than 24 days overflows and fires at once.
  return Math.min(remainingMs, millisecondsInHour);
}
