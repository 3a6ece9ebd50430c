import { createFormHook } from '@tanstack/react-form';

import { BoundDateField, BoundFieldFrame, BoundTextField } from './bound-fields';
import { fieldContext, formContext } from './form-contexts';
import { SubmitButton } from './submit-button';

export const { useAppForm, withForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    TextField: BoundTextField,
    DateField: BoundDateField,
    Frame: BoundFieldFrame,
  },
  formComponents: { SubmitButton },
});
