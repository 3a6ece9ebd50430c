import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductSummary } from '@/api/generated';
import { useRecordWrite } from '@/hooks/use-record-write';
import { isolateText } from '@/i18n';
import { getMedicationName, type Medication } from '@/models/records';
import { Banner, ConfirmationSheet, RowGroup } from '@/ui/components';
import { WeeklyDosingBanner } from '@/ui/medications/weekly-dosing-banner';
import { ProductRow } from '@/ui/product-search/product-row';

interface MatchSheetProps {
  medication: Medication;
  product: ProductSummary;
  onClose: () => void;
}

/** Confirms a match first, because the wrong product would give the wrong color. */
export function MatchSheet({ medication, product, onClose }: MatchSheetProps): ReactElement {
  const { t } = useTranslation();
  const write = useRecordWrite();
  const matchedMedication = { ...medication, product, productId: product.id, freeName: null };

  return (
    <ConfirmationSheet
      isVisible
      title={t('findings.match.title')}
      message={t('findings.match.message', { name: isolateText(getMedicationName(medication)) })}
      confirmLabel={t('findings.match.confirm')}
      isLoading={write.isPending}
      onConfirm={() =>
        write.mutate((records) => records.saveRecord('medications', matchedMedication))
      }
      onCancel={onClose}
    >
      <RowGroup>
        <ProductRow product={product} />
      </RowGroup>
      <WeeklyDosingBanner medication={matchedMedication} />
      {write.isError && <Banner tone="error" message={t('medications.saveFailed')} />}
    </ConfirmationSheet>
  );
}
