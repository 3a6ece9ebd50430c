import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrescriptionList } from '@/hooks/use-prescriptions';
import { useSharedPatient } from '@/hooks/use-shared-patient';
import { EmptyState, ListScreen, RowGroup, SkeletonList } from '@/ui/components';
import { RefreshFailureBanner } from '@/ui/loading/refresh-failure-banner';
import { AccessEndedScreen } from '@/ui/patients/access-ended-screen';
import { PatientLoadState } from '@/ui/patients/patient-load-state';

import { PrescriptionRow } from './prescription-row';

export function PrescriptionListScreen({ patientId }: { patientId?: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const list = usePrescriptionList(patientId);
  const { data: patient } = useSharedPatient(patientId);

  if (patient === null) return <AccessEndedScreen />;

  return (
    <ListScreen
      hasBackButton
      hasSafetyNotice
      title={t('prescriptions.listTitle')}
      subtitle={patient?.displayName}
      data={list.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <RowGroup>
          <PrescriptionRow prescription={item} isPatientNamed={!patientId} />
        </RowGroup>
      )}
      onEndReached={list.fetchNextPage}
      onRefresh={list.refresh}
      isRefreshing={list.isRefreshing}
      listHeader={!!list.items?.length && <RefreshFailureBanner {...list} />}
      listFooter={list.isFetchingNextPage ? <SkeletonList rowCount={1} /> : null}
      emptyContent={
        list.items && !list.error ? (
          <EmptyState
            illustration="reports"
            title={t('prescriptions.emptyTitle')}
            message={t('prescriptions.emptyMessage')}
            action={{
              label: t('prescriptions.choosePatient'),
              onPress: () => router.dismissTo('/patients'),
            }}
          />
        ) : (
          <PatientLoadState {...list} />
        )
      }
    />
  );
}
