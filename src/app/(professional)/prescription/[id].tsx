import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PrescriptionScreen } from '@/ui/prescriptions/prescription-screen';

export default function PrescriptionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PrescriptionScreen key={id} id={id} />;
}
