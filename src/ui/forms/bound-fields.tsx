import type { ReactElement, ReactNode } from 'react';

import {
  DateField,
  FieldFrame,
  TextField,
  type DateFieldProps,
  type FieldFrameProps,
  type TextFieldProps,
} from '@/ui/components';

import { useFieldContext } from './form-contexts';
import { useFieldError } from './use-field-error';

type Unbound<Props> = Omit<Props, 'value' | 'error' | 'onChange' | 'onChangeText' | 'onBlur'>;

export function BoundTextField(props: Unbound<TextFieldProps>): ReactElement {
  const field = useFieldContext<string>();
  const error = useFieldError();

  return (
    <TextField
      {...props}
      value={field.state.value}
      error={error}
      onChangeText={field.handleChange}
      onBlur={field.handleBlur}
    />
  );
}

export function BoundDateField(props: Unbound<DateFieldProps>): ReactElement {
  const field = useFieldContext<string | null>();
  const error = useFieldError();

  return (
    <DateField {...props} value={field.state.value} error={error} onChange={field.handleChange} />
  );
}

/** Gives any other control the field's label and error. */
export function BoundFieldFrame(
  props: Unbound<FieldFrameProps> & { children: ReactNode },
): ReactElement {
  const error = useFieldError();

  return <FieldFrame {...props} error={error} />;
}
