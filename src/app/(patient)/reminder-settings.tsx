import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, Text } from '@/ui/components';
import { PermissionCard } from '@/ui/reminders/permission-card';
import { PhoneSettingsSection } from '@/ui/reminders/phone-settings-section';
import { PrivacySection } from '@/ui/reminders/privacy-section';
import { colors } from '@/ui/tokens';

export default function ReminderSettingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen hasBackButton title={t('reminders.title')}>
      <PermissionCard />
      <PrivacySection />
      <PhoneSettingsSection />
      <Text variant="caption" color={colors.textSecondary}>
        {t('reminders.renewalNote')}
      </Text>
    </Screen>
  );
}
