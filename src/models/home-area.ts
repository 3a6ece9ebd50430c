import type { UserResponse } from '@/api/generated';

/** The part of the app that an account may open. */
export type HomeArea = 'patient' | 'professional' | 'restricted';

export function getHomeArea({ role, status }: UserResponse): HomeArea {
  if (status !== 'active' || role === 'editor') return 'restricted';
  return role === 'patient' ? 'patient' : 'professional';
}
