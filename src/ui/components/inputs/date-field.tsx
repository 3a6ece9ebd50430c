import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n';
import { parseDateString, toDateString } from '@/models/date-strings';

import type { FieldFrameProps } from './field-frame';
import { PickerPrompt } from './picker-prompt';
import { SelectField } from './select-field';

/** Every date is a local day as "YYYY-MM-DD". An optional field can be cleared to null. */
export interface DateFieldProps extends FieldFrameProps {
  value: string | null;
  onChange: (value: string | null) => void;
  placeholder?: string;
  minimumDate?: string;
  maximumDate?: string;
}

function clampDate(date: string, minimumDate?: string, maximumDate?: string): string {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}

export function DateField({
  value,
  onChange,
  placeholder,
  minimumDate,
  maximumDate,
  ...frameProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmDate(date: Date): void {
    setIsPickerOpen(false);
    onChange(toDateString(date));
  }

  return (
    <>
      <SelectField
        {...frameProps}
        icon="calendar-outline"
        valueText={value ? formatDate(value) : null}
        placeholder={placeholder ?? t('common.chooseDate')}
        onPress={() => setIsPickerOpen(true)}
        onClear={frameProps.isOptional ? () => onChange(null) : undefined}
      />
      {isPickerOpen && (
        <PickerPrompt
          mode="date"
          label={frameProps.label}
          initialValue={parseDateString(
            clampDate(value || toDateString(new Date()), minimumDate, maximumDate),
          )}
          minimumDate={minimumDate ? parseDateString(minimumDate) : undefined}
          maximumDate={maximumDate ? parseDateString(maximumDate) : undefined}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
