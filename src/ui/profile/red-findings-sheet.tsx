import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Finding } from '@/api/generated';
import { useRecords } from '@/hooks/use-stored-data';
import { useFormatters } from '@/i18n';
import { getMedicationName } from '@/models/records';
import { Button, ListRow, RowGroup, Sheet, Text } from '@/ui/components';
import { MedicineTile } from '@/ui/illustrations';
import { SafetyBadge } from '@/ui/safety';

interface RedFindingsSheetProps {
  findings: Finding[];
  onClose: () => void;
}

/** Names the medications that a profile change made red, and links to each. */
export function RedFindingsSheet({ findings, onClose }: RedFindingsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { selectLocalizedText } = useFormatters();
  const router = useRouter();
  const rows = useRecords('medications').flatMap((medication) => {
    const finding = findings.find(({ subjectId }) => subjectId === medication.id);
    return finding ? [{ medication, finding }] : [];
  });
  const hasAllergy = findings.some(({ kind }) => kind === 'allergy');

  function openMedication(medicationId: string): void {
    // With several medications, the sheet returns after each, so that none is overlooked.
    if (rows.length === 1) onClose();
    router.push(`/medication/${medicationId}`);
  }

  return (
    <Sheet
      hasSafetyNotice
      isVisible={rows.length > 0}
      title={t('profile.redFindings.title', { count: rows.length })}
      onClose={onClose}
      footer={<Button variant="muted" label={t('common.done')} onPress={onClose} />}
    >
      <Text weight="semibold">
        {t(hasAllergy ? 'profile.redFindings.allergyAdvice' : 'profile.redFindings.advice')}
      </Text>
      <RowGroup>
        {rows.map(({ medication, finding }) => (
          <ListRow
            key={medication.id}
            leading={<MedicineTile size="small" doseForm={medication.product?.doseForm} />}
            title={getMedicationName(medication)}
            subtitle={selectLocalizedText(finding, 'reason')}
            onPress={() => openMedication(medication.id)}
          >
            <SafetyBadge state="red" />
          </ListRow>
        ))}
      </RowGroup>
    </Sheet>
  );
}
