import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useManualRefresh } from '@/hooks/use-manual-refresh';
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
  const { isRefreshing, refresh } = useManualRefresh(() => sync.requestSync());
  const reportAction = {
    label: t('reports.form.title'),
    icon: 'add',
    onPress: () => router.push('/reports/new'),
  } as const;

  // A report from another device causes no live event.
  useFocusEffect(useCallback(() => void sync.requestSync(), [sync]));

  return (
    <ListScreen
      hasBackButton
      title={t('reports.list.title')}
      data={items}
      keyExtractor={({ report }) => report.id}
      renderItem={({ item }) => <ReportCard {...item} />}
      isRefreshing={isRefreshing}
      onRefresh={refresh}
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
