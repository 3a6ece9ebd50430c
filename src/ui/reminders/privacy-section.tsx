import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showsMedicineNamesKey } from '@/hooks/reminders/value-keys';
import { useSession } from '@/hooks/use-session';
import { useStoredValue } from '@/hooks/use-stored-data';
import { RowGroup, SectionHeading, SwitchRow, useToast } from '@/ui/components';

import { NotificationPreview } from './notification-preview';

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  const { values } = useSession();
  const { showToast } = useToast();
  const showsMedicineNames = useStoredValue(showsMedicineNamesKey) ?? false;

  function saveChoice(value: boolean): void {
    values
      .setValue(showsMedicineNamesKey, value)
      .catch(() => showToast({ message: t('reminders.names.saveFailed') }));
  }

  return (
    <>
      <SectionHeading title={t('reminders.names.heading')} />
      <RowGroup>
        <SwitchRow
          title={t('reminders.names.title')}
          subtitle={t('reminders.names.subtitle')}
          value={showsMedicineNames}
          onChange={saveChoice}
        />
      </RowGroup>
      <NotificationPreview />
    </>
  );
}
