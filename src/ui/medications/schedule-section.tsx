import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n';
import type { Medication } from '@/models/records';
import { RowGroup, SectionHeading, ValueRow } from '@/ui/components';

import { useMedicationText } from './use-medication-text';

export function ScheduleSection({ medication }: { medication: Medication }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatList, formatTime } = useFormatters();
  const { formatDose, formatFrequency } = useMedicationText();
  const { frequency, times, startDate, endDate } = medication;
  const timesKey = times.length > 1 ? 'times' : 'time';

  return (
    <>
      <SectionHeading title={t('medications.detail.schedule')} />
      <RowGroup>
        <ValueRow label={t('medicationForm.dose')} value={formatDose(medication)} />
        <ValueRow label={t('medicationForm.frequency')} value={formatFrequency(medication)} />
        {frequency !== 'asNeeded' && (
          <ValueRow
            label={t(`medicationForm.${frequency === 'everyXHours' ? 'firstDose' : timesKey}`)}
            value={formatList(times.map(formatTime))}
          />
        )}
        <ValueRow label={t('medicationForm.startDate')} value={formatDate(startDate)} />
        {!!endDate && <ValueRow label={t('medicationForm.endDate')} value={formatDate(endDate)} />}
      </RowGroup>
    </>
  );
}
