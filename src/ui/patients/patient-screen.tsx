import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useManualRefresh } from '@/hooks/use-manual-refresh';
import { useSharedPatient } from '@/hooks/use-shared-patient';
import { Avatar, Button, Screen } from '@/ui/components';
import { RefreshFailureBanner } from '@/ui/loading/refresh-failure-banner';

import { AccessEndedScreen } from './access-ended-screen';
import { PatientLoadState } from './patient-load-state';
import { PatientPrescriptions } from './patient-prescriptions';
import { SharedMedications } from './shared-medications';
import { SharedProfile } from './shared-profile';
import { useAccessText } from './use-access-text';

export function PatientScreen({ patientId }: { patientId: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatSectionCount, formatExpiry } = useAccessText();
  const { data: patient, error, refetch } = useSharedPatient(patientId);
  const loadProps = { error, ...useManualRefresh(refetch) };

  if (patient === null) return <AccessEndedScreen />;
  if (!patient) {
    return (
      <Screen hasBackButton>
        <PatientLoadState {...loadProps} />
      </Screen>
    );
  }

  return (
    <Screen
      hasBackButton
      hasSafetyNotice
      title={patient.displayName}
      subtitle={[formatSectionCount(patient), formatExpiry(patient)].filter(Boolean).join('\n')}
      titleLeading={<Avatar name={patient.displayName} size={56} />}
      onRefresh={loadProps.refresh}
      isRefreshing={loadProps.isRefreshing}
      headerAction={
        <Button
          size="small"
          icon="add"
          label={t('prescriptions.new')}
          onPress={() => router.push({ pathname: '/prescription/new', params: { patientId } })}
        />
      }
    >
      <RefreshFailureBanner {...loadProps} />
      <SharedProfile patient={patient} />
      {patient.sections.includes('medications') && (
        <SharedMedications patient={patient} isCurrent={!error} />
      )}
      <PatientPrescriptions patientId={patientId} />
    </Screen>
  );
}
