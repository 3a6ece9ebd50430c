import { useQueryClient } from '@tanstack/react-query';

import type { AccountDeletionRequest, PasswordChangeRequest } from '@/api/generated';
import { useSessionContext } from '@/providers/session-provider';

import { queryKeys } from './query-keys';
import { useSession } from './use-session';

interface AccountActions {
  changeName: (displayName: string) => Promise<void>;
  changePassword: (body: PasswordChangeRequest) => Promise<void>;
  deleteAccount: (body: AccountDeletionRequest) => Promise<void>;
}

export function useAccountActions(): AccountActions {
  const { api } = useSession();
  const { manager } = useSessionContext();
  const queryClient = useQueryClient();

  return {
    async changeName(displayName) {
      const { data: user } = await api.updateAccount({ body: { displayName } });
      // `useAccountSync` copies this query to the session, so an older response must not follow.
      await queryClient.cancelQueries({ queryKey: queryKeys.account });
      queryClient.setQueriesData({ queryKey: queryKeys.account }, user);
    },
    async changePassword(body) {
      await api.changePassword({ body });
    },
    async deleteAccount(body) {
      await api.deleteAccount({ body });
      await manager.endSession('accountDeleted');
    },
  };
}
