import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';

import type { AccountUpdateRequest, UserResponse } from '@/api/generated';
import { useLanguage } from '@/i18n';
import { useSessionContext } from '@/providers/session-provider';

import { queryKeys } from './query-keys';
import { useSession } from './use-session';

/** Keeps the account's status current, and tells the server this device's language and zone. */
export function useAccountSync(): UseQueryResult<UserResponse> {
  const { manager } = useSessionContext();
  const { api } = useSession();
  const { language } = useLanguage();

  /** Returns `user` if the update fails, so that the failure does not hide a change of status. */
  function updateAccount(user: UserResponse, body: AccountUpdateRequest): Promise<UserResponse> {
    return api.updateAccount({ body }).then(
      ({ data }) => data,
      () => user,
    );
  }

  async function syncAccount(): Promise<UserResponse> {
    let { data: user } = await api.getAccount();
    if (user.locale !== language) user = await updateAccount(user, { locale: language });
    // A separate request, because the server rejects a zone such as "GMT+03:00".
    const timeZone = getCalendars()[0].timeZone;
    if (timeZone && user.timeZone !== timeZone) user = await updateAccount(user, { timeZone });
    return user;
  }

  const query = useQuery({ queryKey: [...queryKeys.account, language], queryFn: syncAccount });

  useEffect(() => {
    if (query.data) void manager.updateUser(query.data);
  }, [manager, query.data]);

  return query;
}
