import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/ui/components';

export function EmergencyBanner(): ReactElement {
  const { t } = useTranslation();

  return (
    <Banner
      tone="error"
      icon="call-outline"
      title={t('reports.emergency.title')}
      message={t('reports.emergency.message')}
    />
  );
}
