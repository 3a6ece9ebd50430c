import { useMemo } from 'react';

import { createApi } from '@/api/client';
import type { Api, UserResponse } from '@/api/generated';
import { useServices } from '@/providers/services-provider';
import { useSessionContext } from '@/providers/session-provider';
import type { SessionState, UserSession } from '@/storage/session-manager';

function useSignedInState(): SessionState & { status: 'signedIn' } {
  const { state } = useSessionContext();
  if (state.status !== 'signedIn')
    throw new Error(`Expected a session; status is ${state.status}.`);
  return state;
}

export function useUser(): UserResponse {
  return useSignedInState().user;
}

export function useSession(): UserSession {
  return useSignedInState().session;
}

/** Returns a client for the routes that need no token. */
export function useAnonymousApi(): Api {
  const { apiUrl } = useServices();
  return useMemo(() => createApi(apiUrl), [apiUrl]);
}
