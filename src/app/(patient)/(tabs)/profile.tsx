import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/hooks/use-session';
import { useHasSynced, useSyncStatus } from '@/hooks/use-stored-data';
import { ErrorState, IconButton, OfflineState, Screen, SkeletonList } from '@/ui/components';
import { ProfileSections } from '@/ui/profile/profile-sections';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { sync } = useSession();
  const hasSynced = useHasSynced();
  const { failureCode, isSyncing } = useSyncStatus();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshProfile(): Promise<void> {
    setIsRefreshing(true);
    await sync.requestSync();
    setIsRefreshing(false);
  }

  function renderBody(): ReactElement {
    if (hasSynced) return <ProfileSections />;
    if (!failureCode) return <SkeletonList rowCount={6} />;
    const FailureState = failureCode === 'network' ? OfflineState : ErrorState;
    return <FailureState isRetrying={isSyncing} onRetry={() => void sync.requestSync()} />;
  }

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
      isRefreshing={isRefreshing}
      onRefresh={() => void refreshProfile()}
    >
      {renderBody()}
    </Screen>
  );
}
