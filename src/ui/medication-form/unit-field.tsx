import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DOSE_UNITS } from '@/models/dose-units';
import { Chip, ChipGroup, SelectField, Sheet } from '@/ui/components';
import { useFieldError } from '@/ui/forms/use-field-error';
import { useMedicationText } from '@/ui/medications/use-medication-text';

interface UnitFieldProps {
  value: string;
  onChange: (unit: string) => void;
}

export function UnitField({ value, onChange }: UnitFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatUnit } = useMedicationText();
  const error = useFieldError();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('medicationForm.unit');

  function selectUnit(unit: string): void {
    setIsSheetOpen(false);
    onChange(unit);
  }

  return (
    <>
      <SelectField
        label={label}
        error={error}
        valueText={value ? formatUnit(value) : null}
        placeholder={t('medicationForm.chooseUnit')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isVisible={isSheetOpen} title={label} onClose={() => setIsSheetOpen(false)}>
        <ChipGroup>
          {DOSE_UNITS.map((unit) => (
            <Chip
              key={unit}
              role="radio"
              label={formatUnit(unit)}
              isSelected={unit === value}
              onPress={() => selectUnit(unit)}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </>
  );
}
