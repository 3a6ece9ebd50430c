import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicationDraft } from '@/models/medication-form';
import { Button, RowGroup, Sheet, Text, ValueRow } from '@/ui/components';
import { useMedicationText } from '@/ui/medications/use-medication-text';
import { colors } from '@/ui/tokens';

interface WeeklyConfirmationSheetProps {
  draft: MedicationDraft;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Unlike other confirmations, its primary button goes back, since that is the safe choice. */
export function WeeklyConfirmationSheet({
  draft,
  onConfirm,
  onCancel,
}: WeeklyConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatSummary } = useMedicationText();

  return (
    <Sheet
      isVisible
      title={t('medications.weekly.title')}
      onClose={onCancel}
      footer={
        <>
          <Button label={t('medicationForm.weekly.review')} onPress={onCancel} />
          <Button label={t('medicationForm.weekly.confirm')} variant="muted" onPress={onConfirm} />
        </>
      }
    >
      <Text color={colors.textSecondary}>{t('medications.weekly.message')}</Text>
      <RowGroup>
        <ValueRow label={t('medicationForm.weekly.entered')} value={formatSummary(draft)} />
      </RowGroup>
    </Sheet>
  );
}
