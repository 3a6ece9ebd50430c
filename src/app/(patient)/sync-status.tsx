import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/hooks/use-session';
import { useSyncSummary } from '@/hooks/use-sync-summary';
import type { QueueEntry } from '@/storage/record-store';
import { Button, EmptyState, ListScreen, SectionHeading } from '@/ui/components';
import { RefusedEditCard, WaitingEditCard } from '@/ui/sync/edit-cards';
import { SyncSummaryCard } from '@/ui/sync/sync-summary-card';
import { spacing } from '@/ui/tokens';

export default function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const summary = useSyncSummary();
  const { refused, waiting } = summary;
  const manualSync = useMutation({ mutationFn: () => sync.requestSync() });

  function renderEdit({ item: entry }: { item: QueueEntry }): ReactElement {
    return (
      <View style={styles.item}>
        {entry === refused[0] && <SectionHeading title={t('sync.refusedTitle')} />}
        {entry === waiting[0] && <SectionHeading title={t('sync.waitingTitle')} />}
        {entry.failureCode ? (
          <RefusedEditCard entry={entry} failureCode={entry.failureCode} />
        ) : (
          <WaitingEditCard entry={entry} />
        )}
      </View>
    );
  }

  return (
    <ListScreen
      hasBackButton
      title={t('sync.title')}
      listHeader={<SyncSummaryCard summary={summary} />}
      data={[...refused, ...waiting]}
      keyExtractor={({ record }) => record.id}
      renderItem={renderEdit}
      emptyContent={<EmptyState illustration="success" title={t('sync.emptyTitle')} />}
      footer={
        <Button
          icon="sync"
          label={t('sync.syncNow')}
          isLoading={manualSync.isPending}
          onPress={() => manualSync.mutate()}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md },
});
