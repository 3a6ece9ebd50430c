import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { SharedPatientSummary } from '@/api/generated';
import { Avatar, ListRow, RowGroup, Tag } from '@/ui/components';

import { useAccessText } from './use-access-text';

export function PatientCard({ patient }: { patient: SharedPatientSummary }): ReactElement {
  const router = useRouter();
  const { formatSections, formatExpiry } = useAccessText();
  const expiryText = formatExpiry(patient);

  return (
    <RowGroup>
      <ListRow
        title={patient.displayName}
        subtitle={formatSections(patient)}
        leading={<Avatar name={patient.displayName} size={48} />}
        onPress={() => router.push(`/patient/${patient.id}`)}
      >
        {!!expiryText && <Tag icon="time-outline" label={expiryText} />}
      </ListRow>
    </RowGroup>
  );
}
