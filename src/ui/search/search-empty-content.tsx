import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductSearch } from '@/hooks/use-product-search';
import { isolateText } from '@/i18n';
import { EmptyState, OfflineState, SkeletonList } from '@/ui/components';
import { LoadState } from '@/ui/loading/load-state';

interface SearchEmptyContentProps {
  search: ProductSearch;
  onAcceptSuggestion: (name: string) => void;
  /** Undefined when the search already covers both fields. */
  onClearFilter?: () => void;
}

export function SearchEmptyContent({
  search,
  onAcceptSuggestion,
  onClearFilter,
}: SearchEmptyContentProps): ReactElement {
  const { t } = useTranslation();
  const { status, suggestion, error, retrySearch } = search;

  switch (status) {
    case 'loading':
      return <SkeletonList rowCount={4} />;
    case 'offline':
      return <OfflineState message={t('safety.connectToCheck')} onRetry={retrySearch} />;
    case 'error':
      return <LoadState error={error} isRefreshing={false} refresh={retrySearch} />;
    case 'tooShort':
      return (
        <EmptyState
          illustration="search"
          title={t('search.promptTitle')}
          message={t('search.prompt')}
        />
      );
    case 'success': {
      const action = suggestion
        ? {
            label: t('medicationForm.search.suggestion', { name: isolateText(suggestion) }),
            onPress: () => onAcceptSuggestion(suggestion),
          }
        : onClearFilter && { label: t('search.searchAllNames'), onPress: onClearFilter };
      return (
        <EmptyState
          illustration="search"
          title={t('search.noResults')}
          message={action ? undefined : t('search.noResultsHint')}
          action={action}
        />
      );
    }
  }
}
