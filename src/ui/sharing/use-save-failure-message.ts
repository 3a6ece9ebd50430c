import { useTranslation } from 'react-i18next';

import { getFailureCode } from '@/api/errors';
import { useFailureMessage } from '@/hooks/use-failure-message';

/** Returns a function that describes why a grant was not created or changed. */
export function useSaveFailureMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();

  return (error) => {
    const code = getFailureCode(error);
    switch (code) {
      case 'network':
      case 'conflict':
      case 'notFound':
      case 'limitExceeded':
        return t(`sharing.saveFailure.${code}`);
      default:
        return getFailureMessage(error);
    }
  };
}
