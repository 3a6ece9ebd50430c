import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '@/api/errors';

/** Returns a function that describes a caught error in the user's language. */
export function useFailureMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => t(`errors.${getFailureCode(error)}`), [t]);
}
