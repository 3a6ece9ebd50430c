import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PrescriptionResponse } from '@/api/generated';
import { useFormatters } from '@/i18n';
import { getSubjectState } from '@/models/screening';
import { Banner, Screen, SectionHeading } from '@/ui/components';
import type { LoadProps } from '@/ui/loading/load-state';
import { PatientLoadState } from '@/ui/patients/patient-load-state';
import { ScreeningResultView } from '@/ui/screening/screening-result-view';

import { AccessEndedBanner } from './access-ended-banner';
import { ItemCard } from './item-card';

interface FinalPrescriptionProps {
  prescription: PrescriptionResponse;
  subtitle: string | undefined;
  patientId: string | undefined;
  hasAccessEnded: boolean;
  loadProps: LoadProps;
}

export function FinalPrescription({
  prescription: { items, result, finalisedAt, updatedAt },
  subtitle,
  patientId,
  hasAccessEnded,
  loadProps,
}: FinalPrescriptionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <Screen
      hasBackButton
      hasSafetyNotice={!hasAccessEnded}
      title={t('prescriptions.title')}
      subtitle={subtitle}
    >
      {hasAccessEnded && <AccessEndedBanner />}
      <Banner
        icon="ribbon-outline"
        title={t('prescriptions.finalisedAt', { date: formatDate(finalisedAt ?? updatedAt) })}
        message={t('prescriptions.finalMessage')}
      />
      {items.map((item) => (
        <ItemCard
          key={item.productId}
          item={item}
          patientId={hasAccessEnded ? undefined : patientId}
          state={result && !hasAccessEnded ? getSubjectState(result, item.productId) : null}
        />
      ))}
      {!hasAccessEnded && (
        <>
          <SectionHeading title={t('prescriptions.frozenResult')} />
          {result ? <ScreeningResultView result={result} /> : <PatientLoadState {...loadProps} />}
        </>
      )}
    </Screen>
  );
}
