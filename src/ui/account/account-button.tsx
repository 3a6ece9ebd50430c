import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/hooks/use-session';
import { Avatar, Touchable } from '@/ui/components';

/** The header action of a professional's tabs. */
export function AccountButton(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { displayName } = useUser();

  return (
    <Touchable aria-label={t('account.title')} onPress={() => router.push('/account')}>
      <Avatar name={displayName} />
    </Touchable>
  );
}
