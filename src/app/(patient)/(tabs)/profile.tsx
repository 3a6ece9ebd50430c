import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasSynced } from '@/hooks/use-stored-data';
import { useSyncRefresh } from '@/hooks/use-sync-refresh';
import { IconButton, Screen } from '@/ui/components';
import { FirstSyncState } from '@/ui/medications/first-sync-state';
import { ProfileSections } from '@/ui/profile/profile-sections';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const hasSynced = useHasSynced();
  const refreshProps = useSyncRefresh();

  return (
    <Screen
      title={t('profile.title')}
      subtitle={t('profile.subtitle')}
      headerAction={
        <IconButton
          icon="share-social-outline"
          label={t('sharing.title')}
          onPress={() => router.push('/sharing')}
        />
      }
      {...refreshProps}
    >
      {hasSynced ? <ProfileSections /> : <FirstSyncState />}
    </Screen>
  );
}
