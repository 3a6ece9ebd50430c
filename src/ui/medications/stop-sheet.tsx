import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordWrite } from '@/hooks/use-record-write';
import { isolateText } from '@/i18n';
import { toDateString } from '@/models/date-strings';
import { stopMedication } from '@/models/medication-edit';
import { getMedicationName, type Medication } from '@/models/records';
import { Banner, ConfirmationSheet, DateField } from '@/ui/components';

interface StopSheetProps {
  medication: Medication;
  onClose: () => void;
}

export function StopSheet({ medication, onClose }: StopSheetProps): ReactElement {
  const { t } = useTranslation();
  const write = useRecordWrite();
  const today = toDateString(new Date());
  const [endDate, setEndDate] = useState(today);

  function saveStop(): void {
    write.mutate(
      (records) =>
        records.saveRecord('medications', stopMedication(medication, endDate, Date.now())),
      { onSuccess: onClose },
    );
  }

  return (
    <ConfirmationSheet
      isVisible
      title={t('medications.stop.title', { name: isolateText(getMedicationName(medication)) })}
      message={t('medications.stop.message')}
      confirmLabel={t('medications.stop.confirm')}
      isLoading={write.isPending}
      onConfirm={saveStop}
      onCancel={onClose}
    >
      <DateField
        label={t('medications.stop.lastDay')}
        value={endDate}
        onChange={(date) => setEndDate(date ?? today)}
        minimumDate={medication.startDate}
        maximumDate={today}
      />
      {write.isError && <Banner tone="error" message={t('medications.saveFailed')} />}
    </ConfirmationSheet>
  );
}
