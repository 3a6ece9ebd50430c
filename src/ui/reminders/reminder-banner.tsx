import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasTimeZoneChanged } from '@/hooks/reminders/use-has-time-zone-changed';
import { useNeedsReminders } from '@/hooks/reminders/use-needs-reminders';
import { useReminderPermission } from '@/hooks/reminders/use-reminder-permission';
import { hasOpenedExactAlarmSettingsKey } from '@/hooks/reminders/value-keys';
import { useStoredValue } from '@/hooks/use-stored-data';
import { useServices } from '@/providers/services-provider';
import { Banner } from '@/ui/components';

import { useSystemSettings } from './use-system-settings';

/** Names what blocks, delays or shifts reminders, and renders nothing if nothing does. */
export function ReminderBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { layoutDirection, reminders } = useServices();
  const { status } = useReminderPermission();
  const { enableNotifications, openExactAlarmSettings } = useSystemSettings();
  const needsReminders = useNeedsReminders();
  const hasTimeZoneChanged = useHasTimeZoneChanged();
  const hasOpenedExactAlarmSettings = useStoredValue(hasOpenedExactAlarmSettingsKey);

  if (!needsReminders || !status) return null;

  // An automatic restart could lose a form's text, or the dose action that opened the app.
  if (hasTimeZoneChanged) {
    return (
      <Banner
        icon="globe-outline"
        title={t('reminders.timeZone.title')}
        message={t('reminders.timeZone.message')}
        action={{
          label: t('language.restartNow'),
          onPress: () => void layoutDirection.restartApp(),
        }}
      />
    );
  }

  if (status !== 'granted') {
    return (
      <Banner
        tone="neutral"
        icon="notifications-off-outline"
        title={t('reminders.status.off')}
        message={t('reminders.banner.message')}
        action={{ label: t(`reminders.enable.${status}`), onPress: enableNotifications }}
      />
    );
  }

  // Android 14 denies exact alarms by default, and expo-notifications cannot read that permission.
  if (reminders.hasExactAlarmSetting && !hasOpenedExactAlarmSettings) {
    return (
      <Banner
        tone="neutral"
        icon="alarm-outline"
        title={t('reminders.exactAlarm.bannerTitle')}
        message={t('reminders.exactAlarm.message')}
        action={{ label: t('reminders.enable.denied'), onPress: openExactAlarmSettings }}
      />
    );
  }

  return null;
}
