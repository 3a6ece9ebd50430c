import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/i18n';
import { useServices } from '@/providers/services-provider';

import { Button } from '../buttons/button';
import { Sheet } from '../sheets/sheet';

interface PickerPromptProps {
  mode: 'date' | 'time';
  label: string;
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Asks for a date or a time with the system's picker, for as long as it is mounted. */
export function PickerPrompt({
  initialValue,
  onConfirm,
  onCancel,
  ...props
}: PickerPromptProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { presentation, Picker } = useServices().dateTimePicker;
  const [value, setValue] = useState(initialValue);
  const pickerProps = { ...props, value, language, onDismiss: onCancel };

  if (presentation === 'dialog') return <Picker {...pickerProps} onChange={onConfirm} />;

  return (
    <Sheet
      isVisible
      title={props.label}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(value)} />}
    >
      <View style={styles.picker}>
        <Picker {...pickerProps} onChange={setValue} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
