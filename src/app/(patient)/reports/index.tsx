import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReports } from '@/hooks/use-reports';
import { useSession } from '@/hooks/use-session';
import { useHasSynced } from '@/hooks/use-stored-data';
import { Button, EmptyState, ListScreen } from '@/ui/components';
import { FirstSyncState } from '@/ui/medications/first-sync-state';
import { ReportCard } from '@/ui/reports/report-card';

export default function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { sync } = useSession();
  const hasSynced = useHasSynced();
  const items = useReports();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const reportAction = {
    label: t('reports.form.title'),
    icon: 'add',
    onPress: () => router.push('/reports/new'),
  } as const;

  // A report from another device causes no live event.
  useFocusEffect(useCallback(() => void sync.requestSync(), [sync]));

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await sync.requestSync();
    setIsRefreshing(false);
  }

  return (
    <ListScreen
      hasBackButton
      title={t('reports.list.title')}
      data={items}
      keyExtractor={({ report }) => report.id}
      renderItem={({ item }) => <ReportCard {...item} />}
      isRefreshing={isRefreshing}
      onRefresh={() => void refreshList()}
      emptyContent={
        hasSynced ? (
          <EmptyState
            illustration="reports"
            title={t('reports.list.emptyTitle')}
            message={t('reports.list.emptyMessage')}
            action={reportAction}
          />
        ) : (
          <FirstSyncState />
        )
      }
      footer={items.length > 0 && <Button {...reportAction} />}
    />
  );
}
