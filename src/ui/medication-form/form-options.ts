import { formOptions, revalidateLogic } from '@tanstack/react-form';

import { createNewFormValues, medicationFormSchema } from '@/models/medication-form';

/** The form's sections take only their types from `defaultValues`. */
export const medicationFormOptions = formOptions({
  defaultValues: createNewFormValues(''),
  validationLogic: revalidateLogic(),
  validators: { onDynamic: medicationFormSchema },
});
