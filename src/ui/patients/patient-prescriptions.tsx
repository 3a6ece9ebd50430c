import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrescriptionList } from '@/hooks/use-prescriptions';
import { Button, Card, RowGroup, SectionHeading, SkeletonList, Text } from '@/ui/components';
import { RefreshFailureBanner } from '@/ui/loading/refresh-failure-banner';
import { PrescriptionRow } from '@/ui/prescriptions/prescription-row';
import { colors } from '@/ui/tokens';

const PREVIEW_COUNT = 3;

/** The latest prescriptions that the user wrote for the patient. */
export function PatientPrescriptions({ patientId }: { patientId: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const list = usePrescriptionList(patientId);

  return (
    <>
      <SectionHeading
        title={t('prescriptions.yours')}
        action={
          list.totalCount > PREVIEW_COUNT && (
            <Button
              variant="text"
              size="small"
              label={t('patients.seeAll')}
              onPress={() => router.push({ pathname: '/prescriptions', params: { patientId } })}
            />
          )
        }
      />
      <RefreshFailureBanner {...list} />
      {!list.items && !list.error && <SkeletonList rowCount={1} />}
      {list.items?.length === 0 && (
        <Card>
          <Text color={colors.textSecondary}>{t('prescriptions.noneForPatient')}</Text>
        </Card>
      )}
      {!!list.items?.length && (
        <RowGroup>
          {list.items.slice(0, PREVIEW_COUNT).map((prescription) => (
            <PrescriptionRow key={prescription.id} prescription={prescription} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
