import { useTranslation } from 'react-i18next';

import { useReminderPermission } from '@/hooks/reminders/use-reminder-permission';
import { hasOpenedExactAlarmSettingsKey } from '@/hooks/reminders/value-keys';
import { useSession } from '@/hooks/use-session';
import { useServices } from '@/providers/services-provider';
import { useToast } from '@/ui/components';

interface SystemSettings {
  enableNotifications: () => void;
  openNotificationSettings: () => void;
  openExactAlarmSettings: () => void;
}

/** Returns press handlers that lead to the phone's settings, and report a failure in a toast. */
export function useSystemSettings(): SystemSettings {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { values } = useSession();
  const { enableNotifications } = useReminderPermission();
  const { showToast } = useToast();

  function createHandler(action: () => Promise<unknown>): () => void {
    return () => void action().catch(() => showToast({ message: t('reminders.settingsFailed') }));
  }

  return {
    enableNotifications: createHandler(enableNotifications),
    openNotificationSettings: createHandler(() => reminders.openNotificationSettings()),
    openExactAlarmSettings: createHandler(() =>
      Promise.all([
        values.setValue(hasOpenedExactAlarmSettingsKey, true),
        reminders.openExactAlarmSettings(),
      ]),
    ),
  };
}
