import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useRecord } from '@/hooks/use-stored-data';
import { toDateString } from '@/models/date-strings';
import { createNewFormValues } from '@/models/medication-form';
import { MedicationForm } from '@/ui/medication-form/medication-form';

export default function NewMedicationScreen(): ReactElement {
  const router = useRouter();
  const { copyOf = '' } = useLocalSearchParams<{ copyOf?: string }>();
  const template = useRecord('medications', copyOf);

  return (
    <MedicationForm
      initialValues={createNewFormValues(toDateString(new Date()), template)}
      onSaved={(medicationId) => router.dismissTo(`/medication/${medicationId}`)}
    />
  );
}
