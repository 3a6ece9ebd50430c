import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { toDateString } from '@/models/date-strings';
import { createNewFormValues } from '@/models/medication-form';
import { MedicationForm } from '@/ui/medication-form/medication-form';

export default function NewMedicationScreen(): ReactElement {
  const router = useRouter();

  return (
    <MedicationForm
      initialValues={createNewFormValues(toDateString(new Date()))}
      onSaved={(medicationId) => router.dismissTo(`/medication/${medicationId}`)}
    />
  );
}
