import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatters } from '@/i18n';
import { getPendingChangeTime, type MedicationFields } from '@/models/medication-edit';
import { Banner } from '@/ui/components';

export function PendingChangeBanner({
  medication,
}: {
  medication: MedicationFields;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useCurrentTime();
  const time = getPendingChangeTime(medication, now);
  if (!time) return null;

  return (
    <Banner
      icon="time-outline"
      message={
        time === startOfDay(addDays(now, 1)).getTime()
          ? t('medications.pendingChange.tomorrow')
          : t('medications.pendingChange.later', { date: formatDate(new Date(time), 'full') })
      }
    />
  );
}
