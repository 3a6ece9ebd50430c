import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n';
import type { MedicationListItem } from '@/models/medication-list';
import { getMedicationName } from '@/models/records';
import { ListRow, RowGroup } from '@/ui/components';
import { MedicineTile } from '@/ui/illustrations';
import { SafetyBadge } from '@/ui/safety';

import { useMedicationText } from './use-medication-text';

export function MedicationCard({ medication, isStopped, state }: MedicationListItem): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useFormatters();
  const { formatSummary } = useMedicationText();

  return (
    <RowGroup>
      <ListRow
        title={getMedicationName(medication)}
        subtitle={
          isStopped && medication.endDate
            ? t('medications.stoppedOn', { date: formatDate(medication.endDate) })
            : formatSummary(medication)
        }
        leading={<MedicineTile doseForm={medication.product?.doseForm} />}
        onPress={() => router.push(`/medication/${medication.id}`)}
      >
        {state && <SafetyBadge state={state} />}
      </ListRow>
    </RowGroup>
  );
}
