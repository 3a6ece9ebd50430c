import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProductSummary } from '@/api/generated';
import { useProductSearch } from '@/hooks/use-product-search';
import { getMedicationName, type Medication } from '@/models/records';
import { Button, RowGroup, Text } from '@/ui/components';
import { ProductPickerSheet } from '@/ui/product-search/product-picker-sheet';
import { ProductRow } from '@/ui/product-search/product-row';
import { colors, spacing } from '@/ui/tokens';

import { MatchSheet } from './match-sheet';

const MAXIMUM_MATCH_COUNT = 3;

export function FreeTextGap({ medication }: { medication: Medication }): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [selectedProduct, setSelectedProduct] = useState<ProductSummary | null>(null);
  const name = getMedicationName(medication);
  const nameSearch = useProductSearch(name);
  const suggestionSearch = useProductSearch(nameSearch.suggestion ?? '');
  const { products } = nameSearch.suggestion ? suggestionSearch : nameSearch;

  function selectProduct(product: ProductSummary): void {
    setIsPickerOpen(false);
    setSelectedProduct(product);
  }

  return (
    <View style={styles.gap}>
      <View>
        <Text variant="subheading">{t('findings.gap.freeText.title')}</Text>
        <Text color={colors.textSecondary}>{t('findings.gap.freeText.message')}</Text>
      </View>
      {nameSearch.status === 'offline' && <Text variant="label">{t('safety.connectToCheck')}</Text>}
      {products.length > 0 && (
        <>
          <Text variant="label">{t('findings.gap.freeText.matches')}</Text>
          <RowGroup>
            {products.slice(0, MAXIMUM_MATCH_COUNT).map((product) => (
              <ProductRow
                key={product.id}
                product={product}
                onPress={() => selectProduct(product)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <Button
        size="medium"
        icon="search"
        label={t('findings.gap.freeText.action')}
        onPress={() => setIsPickerOpen(true)}
      />
      <ProductPickerSheet
        isVisible={isPickerOpen}
        initialQuery={name}
        onSelect={selectProduct}
        onClose={() => setIsPickerOpen(false)}
      />
      {selectedProduct && (
        <MatchSheet
          medication={medication}
          product={selectedProduct}
          onClose={() => setSelectedProduct(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gap: { gap: spacing.md, paddingHorizontal: spacing.xs },
});
