import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFailureMessage } from '@/hooks/use-failure-message';
import type { ProductSearch } from '@/hooks/use-product-search';
import { isolateText } from '@/i18n';
import { Banner, EmptyState, SkeletonList } from '@/ui/components';

interface ProductSearchMessageProps {
  search: ProductSearch;
  /** Says what can be done without a connection. */
  offlineHint?: string;
  onAcceptSuggestion: (name: string) => void;
}

/** Explains why a search has no products to show. */
export function ProductSearchMessage({
  search,
  offlineHint,
  onAcceptSuggestion,
}: ProductSearchMessageProps): ReactElement {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  const { status, suggestion } = search;
  const retryAction = { label: t('common.retry'), onPress: search.retrySearch };

  if (status === 'loading') return <SkeletonList rowCount={3} />;
  if (status === 'tooShort') {
    return (
      <EmptyState
        illustration="search"
        title={t('medicationForm.search.promptTitle')}
        message={t('medicationForm.search.prompt')}
      />
    );
  }
  if (status === 'offline') {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        title={offlineHint && t('safety.connectToCheck')}
        message={offlineHint ?? t('safety.connectToCheck')}
        action={retryAction}
      />
    );
  }
  if (status === 'error') {
    return <Banner tone="error" message={getFailureMessage(search.error)} action={retryAction} />;
  }
  if (suggestion) {
    return (
      <Banner
        icon="bulb-outline"
        message={t('medicationForm.search.noResults')}
        action={{
          label: t('medicationForm.search.suggestion', { name: isolateText(suggestion) }),
          onPress: () => onAcceptSuggestion(suggestion),
        }}
      />
    );
  }
  return (
    <Banner
      tone="neutral"
      icon="search"
      title={t('medicationForm.search.noResults')}
      message={t('medicationForm.search.noResultsHint')}
    />
  );
}
