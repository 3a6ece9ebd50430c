import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '@/api/errors';
import { queryKeys } from '@/hooks/query-keys';
import { useCommunications } from '@/hooks/use-communications';
import { useManualRefresh } from '@/hooks/use-manual-refresh';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { useIsOnline } from '@/hooks/use-stored-data';
import { AccountButton } from '@/ui/account/account-button';
import { Banner, EmptyState, ListScreen } from '@/ui/components';
import { LoadState } from '@/ui/loading/load-state';

import { CommunicationCard } from './communication-card';

export function AlertsScreen({ audience }: { audience: 'patient' | 'professional' }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { communications, query } = useCommunications();
  const { isRefreshing, refresh } = useManualRefresh(query.refetch);
  useRefetchOnFocus(queryKeys.communications);
  const isOffline = !isOnline || (query.isError && getFailureCode(query.error) === 'network');
  const isOutdated = communications !== undefined && (isOffline || query.isError);
  const hasPatientAdvice = audience === 'patient' && !!communications?.length;

  return (
    <ListScreen
      title={t('tabs.alerts')}
      subtitle={t(`alerts.${audience}.subtitle`)}
      headerAction={audience === 'professional' && <AccountButton />}
      data={communications}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CommunicationCard hasMedicineTags communication={item} />}
      isRefreshing={isRefreshing}
      onRefresh={refresh}
      listHeader={
        isOutdated && (
          <Banner
            tone="neutral"
            icon="cloud-offline-outline"
            message={t(isOffline ? 'alerts.offline' : 'alerts.outdated')}
            action={isOnline ? { label: t('common.retry'), onPress: refresh } : undefined}
          />
        )
      }
      listFooter={hasPatientAdvice ? <Banner message={t('alerts.patient.advice')} /> : null}
      emptyContent={
        communications ? (
          <EmptyState
            illustration="alerts"
            title={t('alerts.emptyTitle')}
            message={t(`alerts.${audience}.emptyMessage`)}
          />
        ) : (
          <LoadState error={query.error} isRefreshing={isRefreshing} refresh={refresh} />
        )
      }
    />
  );
}
