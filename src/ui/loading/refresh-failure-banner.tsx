import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFailureMessage } from '@/hooks/use-failure-message';
import { Banner } from '@/ui/components';

import type { LoadProps } from './load-state';

/** Marks data that stays on screen after a failed refetch. */
export function RefreshFailureBanner({ error, refresh }: LoadProps): ReactElement | null {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  if (!error) return null;

  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      title={t('common.outdated')}
      message={getFailureMessage(error)}
      action={{ label: t('common.retry'), onPress: refresh }}
    />
  );
}
