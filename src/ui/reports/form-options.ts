import { formOptions, revalidateLogic } from '@tanstack/react-form';

import { createReportFormValues, reportFormSchema } from '@/models/reports/report-form';

export const reportFormOptions = formOptions({
  defaultValues: createReportFormValues(undefined),
  validationLogic: revalidateLogic(),
  validators: { onDynamic: reportFormSchema },
});
