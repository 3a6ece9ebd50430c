import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGrants } from '@/hooks/use-grants';
import { useManualRefresh } from '@/hooks/use-manual-refresh';
import { EmptyState, Screen } from '@/ui/components';
import { LoadState } from '@/ui/loading/load-state';
import { GrantCard } from '@/ui/sharing/grant-card';
import { GrantForm } from '@/ui/sharing/grant-form';

export default function GrantScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGrants();
  const loadProps = { error: query.error, ...useManualRefresh(query.refetch) };
  const grant = query.data?.find((item) => item.id === id);

  if (grant?.status === 'active') {
    return <GrantForm grantId={id} professional={grant.professional} grant={grant} />;
  }

  if (!grant) {
    return (
      <Screen hasBackButton>
        {query.data ? (
          <EmptyState illustration="accessEnded" title={t('errors.notFound')} />
        ) : (
          <LoadState {...loadProps} offlineMessage={t('sharing.needsNetwork')} />
        )}
      </Screen>
    );
  }

  const { licenceNo } = grant.professional;
  return (
    <Screen hasBackButton>
      <GrantCard grant={grant} />
      <EmptyState
        illustration="accessEnded"
        title={t('errors.accessEnded')}
        message={t('sharing.endedMessage')}
        action={{
          label: t('sharing.shareAgain'),
          onPress: () => router.replace({ pathname: '/sharing/new', params: { licenceNo } }),
        }}
      />
    </Screen>
  );
}
