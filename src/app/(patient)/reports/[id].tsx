import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReport } from '@/hooks/use-reports';
import { useHasSynced } from '@/hooks/use-stored-data';
import { EmptyState, Screen } from '@/ui/components';
import { FirstSyncState } from '@/ui/medications/first-sync-state';
import { ReportDetail } from '@/ui/reports/report-detail';

export default function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const hasSynced = useHasSynced();
  const { id, isConfirmation } = useLocalSearchParams<{ id: string; isConfirmation?: string }>();
  const item = useReport(id);

  if (item) return <ReportDetail item={item} isConfirmation={isConfirmation === 'true'} />;

  return (
    <Screen hasBackButton>
      {hasSynced ? (
        <EmptyState
          illustration="reports"
          title={t('reports.detail.missing')}
          action={{ label: t('reports.list.title'), onPress: () => router.dismissTo('/reports') }}
        />
      ) : (
        <FirstSyncState />
      )}
    </Screen>
  );
}
