import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/ui/components';

export function AccessEndedScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen hasBackButton>
      <EmptyState
        illustration="accessEnded"
        title={t('errors.accessEnded')}
        message={t('patients.accessEndedMessage')}
        action={{
          label: t('patients.backToPatients'),
          onPress: () => router.dismissTo('/patients'),
        }}
      />
    </Screen>
  );
}
