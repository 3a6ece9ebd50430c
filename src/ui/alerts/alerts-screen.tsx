import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '@/api/errors';
import { useCommunications } from '@/hooks/use-communications';
import { useIsOnline } from '@/hooks/use-stored-data';
import { AccountButton } from '@/ui/account/account-button';
import {
  Banner,
  EmptyState,
  ErrorState,
  ListScreen,
  OfflineState,
  SkeletonList,
} from '@/ui/components';

import { CommunicationCard } from './communication-card';

export function AlertsScreen({ audience }: { audience: 'patient' | 'professional' }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { communications, query } = useCommunications();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOffline = !isOnline || (query.isError && getFailureCode(query.error) === 'network');
  const isOutdated = communications !== undefined && (isOffline || query.isError);
  const hasPatientAdvice = audience === 'patient' && !!communications?.length;

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function renderEmptyContent(): ReactElement {
    if (communications) {
      return (
        <EmptyState
          illustration="alerts"
          title={t('alerts.emptyTitle')}
          message={t(`alerts.${audience}.emptyMessage`)}
        />
      );
    }
    const retryProps = { isRetrying: query.isFetching, onRetry: () => void query.refetch() };
    if (isOffline) return <OfflineState {...retryProps} />;
    return query.isError ? <ErrorState {...retryProps} /> : <SkeletonList rowCount={3} />;
  }

  return (
    <ListScreen
      title={t('tabs.alerts')}
      subtitle={t(`alerts.${audience}.subtitle`)}
      headerAction={audience === 'professional' && <AccountButton />}
      data={communications}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CommunicationCard hasMedicineTags communication={item} />}
      isRefreshing={isRefreshing}
      onRefresh={() => void refreshList()}
      listHeader={
        isOutdated && (
          <Banner
            tone="neutral"
            icon="cloud-offline-outline"
            message={t(isOffline ? 'alerts.offline' : 'alerts.outdated')}
            action={
              isOnline ? { label: t('common.retry'), onPress: () => void refreshList() } : undefined
            }
          />
        )
      }
      listFooter={hasPatientAdvice ? <Banner message={t('alerts.patient.advice')} /> : null}
      emptyContent={renderEmptyContent()}
    />
  );
}
