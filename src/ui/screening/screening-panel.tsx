import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFailureMessage } from '@/hooks/use-failure-message';
import type { Screening } from '@/hooks/use-screening';
import { Button, EmptyState, SkeletonList } from '@/ui/components';

import { ScreeningResultView } from './screening-result-view';
import { StatusPanel } from './status-panel';

/** Shows every status of `useScreening`, as direct children of a `Screen` with the notice. */
export function ScreeningPanel({ screening }: { screening: Screening }): ReactElement | null {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  const { status, result, error, refetch } = screening;

  if (result) return <ScreeningResultView result={result} />;
  if (status === 'empty') return null;

  if (status === 'accessEnded') {
    return (
      <EmptyState
        illustration="accessEnded"
        title={t('errors.accessEnded')}
        message={t('screening.accessEndedMessage')}
      />
    );
  }

  if (status === 'checking') {
    return (
      <>
        <StatusPanel state="grey" message={t('screening.checking')} />
        <SkeletonList rowCount={2} />
      </>
    );
  }

  const message =
    status === 'offline'
      ? t('safety.connectToCheck')
      : t('screening.failed', { cause: getFailureMessage(error) });

  return (
    <StatusPanel state="grey" message={message}>
      <Button label={t('common.retry')} icon="refresh" size="medium" onPress={refetch} />
    </StatusPanel>
  );
}
