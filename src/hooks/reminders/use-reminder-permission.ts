import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { PermissionStatus } from '@/models/reminders/reminder';
import { useServices } from '@/providers/services-provider';

import { queryKeys } from '../query-keys';

interface ReminderPermission {
  /** Undefined until the system has answered. It is read again on each return to the foreground. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<void>;
  /** Shows the system's dialog if it still can, and otherwise opens its settings. */
  enableNotifications: () => Promise<void>;
}

export function useReminderPermission(): ReminderPermission {
  const { reminders } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: queryKeys.reminderPermission,
    queryFn: () => reminders.getPermissionStatus(),
  });

  const requestPermission = useCallback(async () => {
    queryClient.setQueryData(queryKeys.reminderPermission, await reminders.requestPermission());
  }, [queryClient, reminders]);

  return {
    status,
    requestPermission,
    enableNotifications: () =>
      status === 'requestable' ? requestPermission() : reminders.openNotificationSettings(),
  };
}
