import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { Language } from '@/models/language';

export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  language: Language;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

export interface DateTimePicker {
  /**
   * A `dialog` picker opens when mounted and calls `onChange` once, on confirmation. An `inline`
   * picker calls it at every adjustment, and the caller provides the confirmation button.
   */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<PickerProps>;
}

// Saudi iPhones default to the Hijri calendar and Arabic-Indic digits.
const iosLocales: Record<Language, string> = {
  en: 'en_US@calendar=gregorian',
  ar: 'ar@calendar=gregorian;numbers=latn',
};

export function IosPicker({
  mode,
  value,
  language,
  minimumDate,
  maximumDate,
  onChange,
}: PickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      mode={mode}
      display="spinner"
      themeVariant="light"
      locale={iosLocales[language]}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(_event, selectedValue) => onChange(selectedValue)}
    />
  );
}

export function AndroidPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}: PickerProps): null {
  // The declarative component reopens the dialog at every render, which resets the selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, selectedValue) => onChange(selectedValue),
      onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const deviceDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };
