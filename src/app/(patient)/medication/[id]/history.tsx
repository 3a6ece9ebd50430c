import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useRecord } from '@/hooks/use-stored-data';
import { HistoryList } from '@/ui/history/history-list';
import { MissingMedicationScreen } from '@/ui/medications/missing-medication-screen';

export default function DoseHistoryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const medication = useRecord('medications', id);
  return medication ? <HistoryList medication={medication} /> : <MissingMedicationScreen />;
}
