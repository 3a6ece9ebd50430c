import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PrescriptionListScreen } from '@/ui/prescriptions/prescription-list-screen';

export default function PrescriptionListRoute(): ReactElement {
  const { patientId } = useLocalSearchParams<{ patientId?: string }>();
  return <PrescriptionListScreen patientId={patientId} />;
}
