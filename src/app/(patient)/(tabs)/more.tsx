import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IdentityCard } from '@/ui/account/identity-card';
import { SignOutRow } from '@/ui/account/sign-out-row';
import { ListRow, RowGroup, Screen, SectionHeading } from '@/ui/components';
import { AppVersion } from '@/ui/more/app-version';
import { LanguageRow } from '@/ui/more/language-row';
import { SyncStatusRow } from '@/ui/sync/sync-status-row';

export default function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen title={t('tabs.more')}>
      <IdentityCard onPress={() => router.push('/account')} />
      <SectionHeading title={t('more.safetyTitle')} />
      <RowGroup>
        <ListRow
          icon="people-outline"
          title={t('more.sharing')}
          subtitle={t('more.sharingDescription')}
          onPress={() => router.push('/sharing')}
        />
        <ListRow
          icon="flag-outline"
          title={t('more.reportReaction')}
          onPress={() => router.push('/reports/new')}
        />
        <ListRow
          icon="document-text-outline"
          title={t('more.reports')}
          onPress={() => router.push('/reports')}
        />
        <ListRow
          icon="color-palette-outline"
          title={t('more.colors.title')}
          onPress={() => router.push('/how-colors-work')}
        />
      </RowGroup>
      <SectionHeading title={t('more.settingsTitle')} />
      <RowGroup>
        <LanguageRow />
        <ListRow
          icon="alarm-outline"
          title={t('more.reminders')}
          onPress={() => router.push('/reminder-settings')}
        />
        <SyncStatusRow />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="person-circle-outline"
          title={t('account.title')}
          subtitle={t('more.accountDescription')}
          onPress={() => router.push('/account')}
        />
        <SignOutRow />
      </RowGroup>
      <AppVersion />
    </Screen>
  );
}
