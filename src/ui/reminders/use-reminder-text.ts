import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';

import { showsMedicineNamesKey } from '@/hooks/reminders/value-keys';
import { useStoredValue } from '@/hooks/use-stored-data';
import { isolateText, useFormatters } from '@/i18n';
import type { NamedDose, ReminderContent } from '@/models/reminders/reminder';
import { useMedicationText } from '@/ui/medications/use-medication-text';

/** Returns the function that words a notification, with names only if the patient allows them. */
export function useReminderText(): (doses: NamedDose[]) => ReminderContent {
  const { t } = useTranslation();
  const { formatList, formatTime } = useFormatters();
  const { formatDose } = useMedicationText();
  const showsMedicineNames = useStoredValue(showsMedicineNamesKey);

  function formatMedicine(dose: NamedDose): string {
    const name = isolateText(dose.name);
    return t('reminders.notification.medicine', { name, dose: formatDose(dose) });
  }

  function formatTimes(doses: NamedDose[]): string {
    return formatList(uniq(doses.map(({ time }) => formatTime(new Date(time)))));
  }

  return (doses) => ({
    title: t('reminders.notification.title', { count: doses.length }),
    body: showsMedicineNames
      ? formatList(doses.map(formatMedicine))
      : t('reminders.notification.body', { times: formatTimes(doses) }),
  });
}
