import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useRecord } from '@/hooks/use-stored-data';
import { createEditFormValues } from '@/models/medication-form';
import { MedicationForm } from '@/ui/medication-form/medication-form';
import { MissingMedicationScreen } from '@/ui/medications/missing-medication-screen';

export default function EditMedicationScreen(): ReactElement {
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const medication = useRecord('medications', id);
  if (!medication) return <MissingMedicationScreen />;

  return (
    <MedicationForm
      previous={medication}
      initialValues={createEditFormValues(medication)}
      onSaved={(medicationId) => router.dismissTo(`/medication/${medicationId}`)}
    />
  );
}
