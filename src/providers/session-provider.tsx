import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';

import { isPermanentFailure } from '@/api/errors';
import { SessionManager, type SessionState, type UserSession } from '@/storage/session-manager';

import { useServices } from './services-provider';

interface SessionContextValue {
  manager: SessionManager;
  state: SessionState;
}

const SessionContext = createContext<SessionContextValue | null>(null);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline, a request fails at once and its screen says so, instead of waiting in silence.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount < 1 && !isPermanentFailure(error),
        retryDelay: 300,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const { apiUrl, secureStorage } = useServices();
  const [manager] = useState(() => new SessionManager(apiUrl, secureStorage));
  const state = useSyncExternalStore(manager.subscribe, () => manager.getState());
  const contextValue = useMemo(() => ({ manager, state }), [manager, state]);

  // Each session has its own cache, so one user's responses never reach the next.
  const session: UserSession | null = state.status === 'signedIn' ? state.session : null;
  const { queryClient } = useMemo(() => ({ session, queryClient: createQueryClient() }), [session]);

  useEffect(() => void manager.restoreSession(), [manager]);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <SessionContext value={contextValue}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSessionContext(): SessionContextValue {
  const contextValue = useContext(SessionContext);
  if (!contextValue) throw new Error('useSessionContext requires a SessionProvider ancestor.');
  return contextValue;
}
