import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/services-provider';
import { ListRow, RowGroup, SectionHeading } from '@/ui/components';

import { useSystemSettings } from './use-system-settings';

export function PhoneSettingsSection(): ReactElement {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { openNotificationSettings, openExactAlarmSettings } = useSystemSettings();

  return (
    <>
      <SectionHeading title={t('reminders.phoneSettings.heading')} />
      <RowGroup>
        <ListRow
          icon="volume-medium-outline"
          title={t('reminders.phoneSettings.notifications')}
          onPress={openNotificationSettings}
        />
        {reminders.hasExactAlarmSetting && (
          <ListRow
            icon="alarm-outline"
            title={t('reminders.exactAlarm.title')}
            subtitle={t('reminders.exactAlarm.subtitle')}
            onPress={openExactAlarmSettings}
          />
        )}
      </RowGroup>
    </>
  );
}
