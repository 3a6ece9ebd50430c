import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/ui/components';

import { SignOutRow } from './sign-out-row';

/** Sign-out and deletion, which an account of any role and status can use. */
export function AccountExitRows(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <RowGroup>
      <SignOutRow />
      <ListRow
        isDestructive
        icon="trash-outline"
        title={t('account.deletion.title')}
        onPress={() => router.push('/delete-account')}
      />
    </RowGroup>
  );
}
