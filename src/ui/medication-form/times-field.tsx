import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { parseTimeString, toTimeString } from '@/models/date-strings';
import { DEFAULT_TIME, MAXIMUM_TIME_COUNT } from '@/models/medication-form';
import { Button, FieldError, PickerPrompt, TimeField } from '@/ui/components';
import { useFieldError } from '@/ui/forms/use-field-error';
import { spacing } from '@/ui/tokens';

import { FieldRow } from './field-row';

interface TimesFieldProps {
  value: string[];
  onChange: (times: string[]) => void;
}

export function TimesField({ value: times, onChange }: TimesFieldProps): ReactElement {
  const { t } = useTranslation();
  const error = useFieldError();
  const [isAdding, setIsAdding] = useState(false);
  const hasSeveral = times.length > 1;

  function replaceTime(index: number, replacement: string[]): void {
    onChange([...times.slice(0, index), ...replacement, ...times.slice(index + 1)].sort());
  }

  function addTime(time: Date): void {
    setIsAdding(false);
    onChange([...times, toTimeString(time)].sort());
  }

  return (
    <>
      <FieldRow minimumFieldWidth={160}>
        {times.map((time, index) => (
          <TimeField
            key={index}
            label={
              hasSeveral
                ? t('medicationForm.numberedTime', { number: index + 1 })
                : t('medicationForm.time')
            }
            value={time}
            onChange={(newTime) => replaceTime(index, [newTime])}
            onClear={hasSeveral ? () => replaceTime(index, []) : undefined}
          />
        ))}
      </FieldRow>
      {!!error && <FieldError message={error} />}
      {times.length < MAXIMUM_TIME_COUNT && (
        <Button
          variant="text"
          size="small"
          icon="add"
          label={t('medicationForm.addTime')}
          onPress={() => setIsAdding(true)}
          style={styles.addButton}
        />
      )}
      {isAdding && (
        <PickerPrompt
          mode="time"
          label={t('medicationForm.addTime')}
          initialValue={parseTimeString(times.at(-1) ?? DEFAULT_TIME)}
          onConfirm={addTime}
          onCancel={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', marginTop: -spacing.sm },
});
