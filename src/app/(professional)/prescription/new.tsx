import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PrescriptionScreen } from '@/ui/prescriptions/prescription-screen';

export default function NewPrescriptionRoute(): ReactElement {
  const { patientId } = useLocalSearchParams<{ patientId?: string }>();
  const [id] = useState(randomUUID);
  return <PrescriptionScreen id={id} newPrescription={{ patientId }} />;
}
