import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreeningResult } from '@/api/generated';
import { useFormatters } from '@/i18n';
import { listSubjectFindings } from '@/models/assessment';
import type { MedicationListItem } from '@/models/medication-list';
import { getMedicationName } from '@/models/records';
import { RowGroup, Sheet, Text, ValueRow } from '@/ui/components';
import { useMedicationText } from '@/ui/medications/use-medication-text';
import { useProductText } from '@/ui/product-search/use-product-text';
import { SafetyBadge } from '@/ui/safety';
import { CheckedInputs } from '@/ui/screening/checked-inputs';
import { FindingCard } from '@/ui/screening/finding-card';
import { GapList } from '@/ui/screening/gap-list';
import { colors } from '@/ui/tokens';

interface SharedMedicationSheetProps {
  item: MedicationListItem;
  /** The result for the patient's whole list. */
  result: ScreeningResult;
  onClose: () => void;
}

export function SharedMedicationSheet({
  item: { medication, state },
  result,
  onClose,
}: SharedMedicationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatDose, formatSchedule } = useMedicationText();
  const { formatSubstances, formatPresentation } = useProductText();
  const { id, product, startDate, endDate } = medication;

  return (
    <Sheet
      isVisible
      hasSafetyNotice
      title={getMedicationName(medication)}
      subtitle={
        product ? `${formatSubstances(product)}\n${formatPresentation(product)}` : undefined
      }
      onClose={onClose}
    >
      {state ? (
        <SafetyBadge state={state} />
      ) : (
        <Text color={colors.textSecondary}>{t('patients.noLongerChecked')}</Text>
      )}
      {listSubjectFindings(result, id).map((finding, index) => (
        <FindingCard
          key={finding.id}
          finding={finding}
          medicines={result.medicines}
          isInitiallyExpanded={index === 0}
        />
      ))}
      <RowGroup>
        <ValueRow label={t('prescriptions.item.dose')} value={formatDose(medication)} />
        <ValueRow label={t('prescriptions.item.frequency')} value={formatSchedule(medication)} />
        <ValueRow label={t('patients.startDate')} value={formatDate(startDate)} />
        {!!endDate && <ValueRow label={t('patients.endDate')} value={formatDate(endDate)} />}
      </RowGroup>
      {state && <GapList result={result} />}
      {state && product && <CheckedInputs result={result} />}
    </Sheet>
  );
}
