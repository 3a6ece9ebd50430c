import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordWrite } from '@/hooks/use-record-write';
import { isolateText } from '@/i18n';
import { getMedicationName, type Medication } from '@/models/records';
import { Banner, ConfirmationSheet, useToast } from '@/ui/components';

interface DeleteSheetProps {
  medication: Medication;
  onClose: () => void;
}

export function DeleteSheet({ medication, onClose }: DeleteSheetProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { showToast } = useToast();
  const write = useRecordWrite();
  const name = isolateText(getMedicationName(medication));

  function deleteMedication(): void {
    // The deletion unmounts this sheet, after which a mutation's `onSuccess` would not run.
    write.mutate(async (records) => {
      await records.deleteRecord('medications', medication.id);
      router.dismissTo('/medications');
      showToast({ message: t('medications.delete.done', { name }) });
    });
  }

  return (
    <ConfirmationSheet
      isVisible
      isDestructive
      title={t('medications.delete.title', { name })}
      message={t('medications.delete.message')}
      confirmLabel={t('common.delete')}
      isLoading={write.isPending}
      onConfirm={deleteMedication}
      onCancel={onClose}
    >
      {write.isError && <Banner tone="error" message={t('medications.saveFailed')} />}
    </ConfirmationSheet>
  );
}
