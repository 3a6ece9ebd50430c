import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';

import type { UserResponse } from '@/api/generated';
import { useLanguage } from '@/i18n';
import { useSessionContext } from '@/providers/session-provider';

import { queryKeys } from './query-keys';
import { useSession } from './use-session';

export function getDeviceTimeZone(): string {
  return getCalendars()[0]?.timeZone ?? 'UTC';
}

/** Keeps the account's status current, and tells the server this device's language and zone. */
export function useAccountSync(): UseQueryResult<UserResponse> {
  const { manager } = useSessionContext();
  const { api } = useSession();
  const { language } = useLanguage();

  const query = useQuery({
    queryKey: [...queryKeys.account, language],
    queryFn: async () => {
      const { data: user } = await api.getAccount();
      const body = { locale: language, timeZone: getDeviceTimeZone() };
      if (user.locale === body.locale && user.timeZone === body.timeZone) return user;
      // A zone that the server does not know must not hide a change of status.
      return api.updateAccount({ body }).then(
        ({ data }) => data,
        () => user,
      );
    },
  });

  useEffect(() => {
    if (query.data) void manager.updateUser(query.data);
  }, [manager, query.data]);

  return query;
}
