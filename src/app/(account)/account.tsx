import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/hooks/use-session';
import { AccountExitRows } from '@/ui/account/account-exit-rows';
import { IdentityCard } from '@/ui/account/identity-card';
import { NameSheet } from '@/ui/account/name-sheet';
import { ListRow, RowGroup, Screen } from '@/ui/components';
import { AppVersion } from '@/ui/more/app-version';
import { LanguageRow } from '@/ui/more/language-row';

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const hasMoreTab = useUser().role === 'patient';
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <Screen hasBackButton title={t('account.title')}>
      <IdentityCard />
      <RowGroup>
        <ListRow
          icon="create-outline"
          title={t('account.name.edit')}
          onPress={() => setIsEditingName(true)}
        />
        <ListRow
          icon="key-outline"
          title={t('account.password.title')}
          onPress={() => router.push('/change-password')}
        />
      </RowGroup>
      {!hasMoreTab && (
        <RowGroup>
          <LanguageRow />
          <ListRow
            icon="color-palette-outline"
            title={t('more.colors.title')}
            onPress={() => router.push('/how-colors-work')}
          />
        </RowGroup>
      )}
      <AccountExitRows />
      {!hasMoreTab && <AppVersion />}
      {isEditingName && <NameSheet onClose={() => setIsEditingName(false)} />}
    </Screen>
  );
}
