import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useRecord } from '@/hooks/use-stored-data';
import { GUIDANCE_TOPICS } from '@/models/product-information';
import { MedicationDetail } from '@/ui/medications/medication-detail';
import { MissingMedicationScreen } from '@/ui/medications/missing-medication-screen';

export default function MedicationDetailScreen(): ReactElement {
  const { id, topic } = useLocalSearchParams<{ id: string; topic?: string }>();
  const medication = useRecord('medications', id);
  if (!medication) return <MissingMedicationScreen />;

  return (
    <MedicationDetail
      // An edit mounts it again at the top, where the new color is.
      key={`${id}/${medication.productId}/${medication.effectiveFrom}`}
      medication={medication}
      topic={GUIDANCE_TOPICS.find((guidanceTopic) => guidanceTopic === topic)}
    />
  );
}
