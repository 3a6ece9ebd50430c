import { useRouter } from 'expo-router';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecords } from '@/hooks/use-stored-data';
import { useFormatters } from '@/i18n';
import { toDateString } from '@/models/date-strings';
import { isMedicationStopped } from '@/models/medication-list';
import { getMedicationName, type Medication } from '@/models/records';
import { Button, OptionRow, SectionHeading, SelectField, Sheet } from '@/ui/components';
import { useFieldError } from '@/ui/forms/use-field-error';
import { MedicineTile } from '@/ui/illustrations';
import { useMedicationText } from '@/ui/medications/use-medication-text';

interface MedicationFieldProps {
  value: Medication | null;
  onChange: (medication: Medication) => void;
}

export function MedicationField({ value, onChange }: MedicationFieldProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const error = useFieldError();
  const { formatDate } = useFormatters();
  const { formatSummary } = useMedicationText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const medications = useRecords('medications');
  const today = toDateString(new Date());
  const [stoppedMedications, currentMedications] = partition(
    sortBy(medications, (medication) => getMedicationName(medication).toLowerCase()),
    (medication) => isMedicationStopped(medication, today),
  );

  function selectMedication(medication: Medication): void {
    setIsSheetOpen(false);
    onChange(medication);
  }

  function openMedicationForm(): void {
    setIsSheetOpen(false);
    router.push('/medication/new');
  }

  function renderOption(medication: Medication): ReactElement {
    return (
      <OptionRow
        key={medication.id}
        title={getMedicationName(medication)}
        subtitle={
          medication.endDate && isMedicationStopped(medication, today)
            ? t('medications.stoppedOn', { date: formatDate(medication.endDate) })
            : formatSummary(medication)
        }
        leading={<MedicineTile doseForm={medication.product?.doseForm} size="small" />}
        isSelected={medication.id === value?.id}
        onPress={() => selectMedication(medication)}
      />
    );
  }

  return (
    <>
      <SelectField
        label={t('reports.field.medication')}
        error={error}
        valueText={value && getMedicationName(value)}
        placeholder={t('reports.form.chooseMedication')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isVisible={isSheetOpen}
        title={t('reports.field.medication')}
        onClose={() => setIsSheetOpen(false)}
      >
        {currentMedications.map(renderOption)}
        {stoppedMedications.length > 0 && <SectionHeading title={t('medications.list.stopped')} />}
        {stoppedMedications.map(renderOption)}
        <Button
          variant="text"
          size="medium"
          icon="add"
          label={t('reports.form.addOtherMedication')}
          onPress={openMedicationForm}
        />
      </Sheet>
    </>
  );
}
