import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PatientScreen } from '@/ui/patients/patient-screen';

export default function PatientRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PatientScreen key={id} patientId={id} />;
}
