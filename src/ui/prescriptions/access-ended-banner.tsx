import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/ui/components';

export function AccessEndedBanner(): ReactElement {
  const { t } = useTranslation();

  return (
    <Banner
      tone="neutral"
      icon="lock-closed-outline"
      title={t('errors.accessEnded')}
      message={t('prescriptions.accessEndedMessage')}
    />
  );
}
