import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasSynced } from '@/hooks/use-stored-data';
import { EmptyState, Screen } from '@/ui/components';

import { FirstSyncState } from './first-sync-state';

export function MissingMedicationScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const hasSynced = useHasSynced();

  return (
    <Screen hasBackButton>
      {hasSynced ? (
        <EmptyState
          illustration="medications"
          title={t('medications.missing.title')}
          action={{
            label: t('medications.missing.action'),
            onPress: () => router.dismissTo('/medications'),
          }}
        />
      ) : (
        <FirstSyncState />
      )}
    </Screen>
  );
}
