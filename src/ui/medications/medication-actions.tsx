import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toDateString } from '@/models/date-strings';
import type { Medication } from '@/models/records';
import { ListRow, RowGroup, SectionHeading } from '@/ui/components';

import { DeleteSheet } from './delete-sheet';
import { StopSheet } from './stop-sheet';

interface MedicationActionsProps {
  medication: Medication;
  isStopped: boolean;
}

export function MedicationActions({ medication, isStopped }: MedicationActionsProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [openSheet, setOpenSheet] = useState<'stop' | 'delete' | null>(null);
  const hasStarted = medication.startDate <= toDateString(new Date());
  const sheetProps = { medication, onClose: () => setOpenSheet(null) };

  return (
    <>
      <SectionHeading title={t('medications.detail.manage')} />
      <RowGroup>
        <ListRow
          icon="flag-outline"
          title={t('medications.detail.report')}
          onPress={() => router.push(`/reports/new?medicationId=${medication.id}`)}
        />
        {isStopped && (
          <ListRow
            icon="refresh"
            title={t('medications.detail.resume')}
            onPress={() => router.push(`/medication/${medication.id}/edit?mode=resume`)}
          />
        )}
        {!isStopped && hasStarted && (
          <ListRow
            icon="stop-circle-outline"
            title={t('medications.stop.action')}
            onPress={() => setOpenSheet('stop')}
          />
        )}
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('medications.delete.action')}
          onPress={() => setOpenSheet('delete')}
        />
      </RowGroup>
      {openSheet === 'stop' && <StopSheet {...sheetProps} />}
      {openSheet === 'delete' && <DeleteSheet {...sheetProps} />}
    </>
  );
}
