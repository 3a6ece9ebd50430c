import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useScreening } from '@/hooks/use-screening';
import { SectionHeading } from '@/ui/components';
import { ScreeningPanel } from '@/ui/screening/screening-panel';

interface PatientConsiderationsProps {
  productId: string;
  patientId: string;
}

export function PatientConsiderations({
  productId,
  patientId,
}: PatientConsiderationsProps): ReactElement {
  const { t } = useTranslation();
  const screening = useScreening([productId], patientId);

  return (
    <>
      <SectionHeading title={t('products.considerations')} />
      <ScreeningPanel screening={screening} />
      <SectionHeading title={t('products.about')} />
    </>
  );
}
