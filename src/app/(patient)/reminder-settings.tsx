import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Screen } from '@/ui/components';
import { PermissionCard } from '@/ui/reminders/permission-card';
import { PhoneSettingsSection } from '@/ui/reminders/phone-settings-section';
import { PrivacySection } from '@/ui/reminders/privacy-section';

export default function ReminderSettingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen hasBackButton title={t('reminders.title')}>
      <PermissionCard />
      <PrivacySection />
      <PhoneSettingsSection />
      <Banner tone="neutral" message={t('reminders.renewalNote')} />
    </Screen>
  );
}
