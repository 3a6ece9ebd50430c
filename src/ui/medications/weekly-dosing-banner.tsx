import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Medication } from '@/models/records';
import { exceedsWeeklyDosing } from '@/models/weekly-dosing';
import { Banner } from '@/ui/components';

export function WeeklyDosingBanner({
  medication,
}: {
  medication: Medication;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!exceedsWeeklyDosing(medication.product, medication)) return null;

  return (
    <Banner
      icon="calendar-outline"
      title={t('medications.weekly.title')}
      message={t('medications.weekly.message')}
    />
  );
}
