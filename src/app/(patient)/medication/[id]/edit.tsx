import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useRecord } from '@/hooks/use-stored-data';
import { toDateString } from '@/models/date-strings';
import { createEditFormValues, createResumeFormValues } from '@/models/medication-form';
import { MedicationForm } from '@/ui/medication-form/medication-form';
import { MissingMedicationScreen } from '@/ui/medications/missing-medication-screen';

export default function EditMedicationScreen(): ReactElement {
  const router = useRouter();
  const { id, mode } = useLocalSearchParams<{ id: string; mode?: 'resume' }>();
  const medication = useRecord('medications', id);
  if (!medication) return <MissingMedicationScreen />;

  return (
    <MedicationForm
      previous={medication}
      initialValues={
        mode === 'resume'
          ? createResumeFormValues(medication, toDateString(new Date()))
          : createEditFormValues(medication)
      }
      onSaved={(medicationId) => router.dismissTo(`/medication/${medicationId}`)}
    />
  );
}
