import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GrantResponse } from '@/api/generated';
import { useGrants } from '@/hooks/use-grants';
import { useManualRefresh } from '@/hooks/use-manual-refresh';
import { listEndedGrants } from '@/models/grants';
import { Banner, Button, EmptyState, ListScreen, SectionHeading } from '@/ui/components';
import { LoadState } from '@/ui/loading/load-state';
import { RefreshFailureBanner } from '@/ui/loading/refresh-failure-banner';
import { GrantCard } from '@/ui/sharing/grant-card';
import { spacing } from '@/ui/tokens';

export default function SharingScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useGrants();
  const loadProps = { error: query.error, ...useManualRefresh(query.refetch) };
  const grants = query.data ?? [];
  const activeGrants = grants.filter(({ status }) => status === 'active');
  const endedGrants = listEndedGrants(grants);

  function renderGrant({ item }: { item: GrantResponse }): ReactElement {
    return (
      <View style={styles.item}>
        {item === endedGrants[0] && <SectionHeading title={t('sharing.ended')} />}
        <GrantCard grant={item} onPress={() => router.push(`/sharing/${item.id}`)} />
      </View>
    );
  }

  return (
    <ListScreen
      hasBackButton
      title={t('sharing.title')}
      subtitle={t('sharing.subtitle')}
      data={[...activeGrants, ...endedGrants]}
      keyExtractor={({ id }) => id}
      renderItem={renderGrant}
      isRefreshing={loadProps.isRefreshing}
      onRefresh={loadProps.refresh}
      listHeader={
        <>
          {query.data && <RefreshFailureBanner {...loadProps} />}
          {activeGrants.length > 0 && <SectionHeading title={t('sharing.active')} />}
          {activeGrants.length === 0 && endedGrants.length > 0 && (
            <Banner icon="lock-closed-outline" message={t('sharing.emptyTitle')} />
          )}
        </>
      }
      emptyContent={
        query.data ? (
          <EmptyState
            illustration="sharing"
            title={t('sharing.emptyTitle')}
            message={t('sharing.emptyMessage')}
          />
        ) : (
          <LoadState {...loadProps} offlineMessage={t('sharing.needsNetwork')} />
        )
      }
      footer={
        query.data && (
          <Button icon="add" label={t('sharing.add')} onPress={() => router.push('/sharing/new')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md },
});
