import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n';
import { parseTimeString, toTimeString } from '@/models/date-strings';

import type { FieldFrameProps } from './field-frame';
import { PickerPrompt } from './picker-prompt';
import { SelectField } from './select-field';

/** The value is a time of day as "HH:mm". */
interface TimeFieldProps extends FieldFrameProps {
  value: string | null;
  onChange: (value: string) => void;
  onClear?: () => void;
}

const DEFAULT_TIME = '08:00';

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmTime(time: Date): void {
    setIsPickerOpen(false);
    onChange(toTimeString(time));
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon="time-outline"
        valueText={value ? formatTime(value) : null}
        placeholder={t('common.chooseTime')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerPrompt
          mode="time"
          label={fieldProps.label}
          initialValue={parseTimeString(value || DEFAULT_TIME)}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
