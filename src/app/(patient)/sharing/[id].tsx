import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGrants } from '@/hooks/use-grants';
import { EmptyState, Screen } from '@/ui/components';
import { GrantCard } from '@/ui/sharing/grant-card';
import { GrantForm } from '@/ui/sharing/grant-form';
import { GrantsPlaceholder } from '@/ui/sharing/grants-placeholder';

export default function GrantScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGrants();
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
          <GrantsPlaceholder query={query} />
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
