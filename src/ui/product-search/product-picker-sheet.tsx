import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { ProductSummary } from '@/api/generated';
import { MAXIMUM_QUERY_LENGTH, useProductSearch } from '@/hooks/use-product-search';
import { isolateText } from '@/i18n';
import { normalizeSearchText } from '@/models/search-text';
import { Button, RowGroup, SearchField, Sheet, Tag } from '@/ui/components';
import { spacing } from '@/ui/tokens';

import { ProductRow } from './product-row';
import { ProductSearchMessage } from './product-search-message';

interface ProductPickerSheetProps {
  isVisible: boolean;
  title?: string;
  initialQuery?: string;
  /** Products that are already in the caller's list, which cannot be selected again. */
  addedProductIds?: readonly string[];
  /** The caller closes the sheet. */
  onSelect: (product: ProductSummary) => void;
  /** Offers the typed text itself, for a medicine that the search does not find. */
  onSelectFreeText?: (name: string) => void;
  onClose: () => void;
}

function OpenPickerSheet({
  title,
  initialQuery = '',
  addedProductIds = [],
  onSelect,
  onSelectFreeText,
  onClose,
}: ProductPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState(initialQuery);
  const search = useProductSearch(query);
  const freeName = query.trim();

  function renderProduct({ item: product }: { item: ProductSummary }): ReactElement {
    const isAdded = addedProductIds.includes(product.id);
    return (
      <RowGroup>
        <ProductRow product={product} onPress={isAdded ? undefined : () => onSelect(product)}>
          {isAdded && (
            <Tag tone="brand" icon="checkmark" label={t('medicationForm.search.added')} />
          )}
        </ProductRow>
      </RowGroup>
    );
  }

  return (
    <Sheet
      isVisible
      isFullHeight
      isScrollable={false}
      title={title ?? t('medicationForm.search.title')}
      onClose={onClose}
      header={
        <SearchField
          autoFocus
          label={t('medicationForm.search.label')}
          value={query}
          onChangeText={setQuery}
          maxLength={MAXIMUM_QUERY_LENGTH}
          isLoading={search.isSearching}
        />
      }
      footer={
        onSelectFreeText &&
        normalizeSearchText(freeName) !== '' && (
          <Button
            variant="muted"
            size="medium"
            icon="create-outline"
            label={t('medicationForm.search.useFreeText', { name: isolateText(freeName) })}
            onPress={() => onSelectFreeText(freeName)}
          />
        )
      }
    >
      <FlatList
        data={search.products}
        renderItem={renderProduct}
        keyExtractor={({ id }) => id}
        onEndReached={search.fetchNextPage}
        ListEmptyComponent={
          <ProductSearchMessage
            search={search}
            offlineHint={onSelectFreeText && t('medicationForm.search.offlineHint')}
            onAcceptSuggestion={setQuery}
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

/** Each opening starts a new search. */
export function ProductPickerSheet(props: ProductPickerSheetProps): ReactElement | null {
  return props.isVisible ? <OpenPickerSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
