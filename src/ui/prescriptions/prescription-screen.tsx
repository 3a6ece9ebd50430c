import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '@/api/errors';
import { useManualRefresh } from '@/hooks/use-manual-refresh';
import { usePrescriptionDraft } from '@/hooks/use-prescription-draft';
import { usePrescription } from '@/hooks/use-prescriptions';
import { useSharedPatient } from '@/hooks/use-shared-patient';
import { isolateText } from '@/i18n';
import { EmptyState, Screen } from '@/ui/components';
import { PatientLoadState } from '@/ui/patients/patient-load-state';
import { useAccessText } from '@/ui/patients/use-access-text';

import { DraftEditor } from './draft-editor';
import { FinalPrescription } from './final-prescription';

interface PrescriptionScreenProps {
  id: string;
  /** Present for a prescription that the server does not have yet. */
  newPrescription?: { patientId?: string };
}

export function PrescriptionScreen({ id, newPrescription }: PrescriptionScreenProps): ReactElement {
  const { t } = useTranslation();
  const { formatSectionCount } = useAccessText();
  const { data: prescription, error, refetch } = usePrescription(id, !!newPrescription);
  const loadProps = { error, ...useManualRefresh(refetch) };
  const isMissing = getFailureCode(error) === 'notFound';

  const patientId = (prescription ?? newPrescription)?.patientId ?? undefined;
  const { data: patient } = useSharedPatient(patientId);
  const hasAccessEnded = patient === null || !!prescription?.hasAccessEnded;
  const draft = usePrescriptionDraft(id, patientId, prescription);

  function getSubtitle(): string | undefined {
    if (!patientId) return t('prescriptions.noPatient');
    const name = patient?.displayName ?? prescription?.patientName;
    if (hasAccessEnded || !name) return undefined;
    const patientText = t('prescriptions.forPatient', { name: isolateText(name) });
    return patient && prescription?.status !== 'final'
      ? `${patientText} · ${formatSectionCount(patient)}`
      : patientText;
  }

  if (!prescription && !newPrescription) {
    return (
      <Screen hasBackButton>
        {isMissing ? (
          <EmptyState illustration="reports" title={t('prescriptions.notFound')} />
        ) : (
          <PatientLoadState {...loadProps} />
        )}
      </Screen>
    );
  }

  const sharedProps = { subtitle: getSubtitle(), patientId, hasAccessEnded };

  return prescription?.status === 'final' ? (
    <FinalPrescription {...sharedProps} prescription={prescription} loadProps={loadProps} />
  ) : (
    <DraftEditor {...sharedProps} draft={draft} isDeleted={isMissing} />
  );
}
