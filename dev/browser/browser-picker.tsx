import type { ChangeEvent, CSSProperties, ReactElement } from 'react';

import {
  parseDateString,
  parseTimeString,
  toDateString,
  toTimeString,
} from '@/models/date-strings';
import type { PickerProps } from '@/services/date-time-picker';
import { colors, fontFamilies, radii, spacing } from '@/ui/tokens';

export function BrowserPicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: PickerProps): ReactElement {
  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.value === '' || !target.validity.valid) return;
    onChange(mode === 'date' ? parseDateString(target.value) : parseTimeString(target.value));
  }

  return (
    <input
      data-testid="picker-input"
      aria-label={label}
      type={mode}
      defaultValue={mode === 'date' ? toDateString(value) : toTimeString(value)}
      min={minimumDate && toDateString(minimumDate)}
      max={maximumDate && toDateString(maximumDate)}
      onChange={handleChange}
      style={inputStyle}
    />
  );
}

const inputStyle: CSSProperties = {
  direction: 'ltr',
  padding: spacing.lg,
  border: 'none',
  borderRadius: radii.md,
  backgroundColor: colors.brandBackground,
  color: colors.brand,
  fontFamily: fontFamilies.semibold,
  fontSize: 24,
};
