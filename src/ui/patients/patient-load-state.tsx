import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadState, type LoadProps } from '@/ui/loading/load-state';

/** A `LoadState` that explains why patient data is not available offline. */
export function PatientLoadState(props: LoadProps): ReactElement {
  const { t } = useTranslation();
  return <LoadState {...props} offlineMessage={t('patients.offlineMessage')} />;
}
