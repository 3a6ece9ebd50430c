import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProductSummary, ScreeningResult } from '@/api/generated';
import { MAXIMUM_SCREENED_PRODUCT_COUNT, useScreeningList } from '@/hooks/use-screening-list';
import { isolateText } from '@/i18n';
import type { AlertState } from '@/models/alert-state';
import { getSubjectState } from '@/models/screening';
import { Banner, Button, ChipGroup, IconButton, Text, Touchable, useToast } from '@/ui/components';
import { SafetyIcon } from '@/ui/safety';
import { colors, radii, shadows, spacing } from '@/ui/tokens';

/** A longer list shows only its latest additions, so that the result stays in view. */
const MAXIMUM_UNCOLLAPSED_PRODUCT_COUNT = 6;
const COLLAPSED_PRODUCT_COUNT = 4;

interface ProductChipProps {
  product: ProductSummary;
  state: AlertState;
  onRemove: () => void;
}

function ProductChip({ product, state, onRemove }: ProductChipProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <View style={styles.chip}>
      <Touchable onPress={() => router.push(`/product/${product.id}`)} style={styles.product}>
        <SafetyIcon state={state} size={18} />
        <View style={styles.names}>
          <Text variant="caption" weight="semibold">
            {product.tradeName}
          </Text>
          {!!product.strength && (
            <Text variant="footnote" color={colors.textSecondary} style={styles.strength}>
              {product.strength}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon="close"
        color={colors.textSecondary}
        label={t('screening.removeMedicine', { name: product.tradeName })}
        onPress={onRemove}
      />
    </View>
  );
}

interface ScreeningListEditorProps {
  result: ScreeningResult | undefined;
  onAdd: () => void;
}

/** The Screen tab's medicines, each with its own color. */
export function ScreeningListEditor({ result, onAdd }: ScreeningListEditorProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { products, isFull, addProducts, removeProducts } = useScreeningList();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = products.length - COLLAPSED_PRODUCT_COUNT;
  const isCollapsible = products.length > MAXIMUM_UNCOLLAPSED_PRODUCT_COUNT;
  const visibleProducts = isCollapsible && !isExpanded ? products.slice(hiddenCount) : products;

  function removeWithUndo(removedProducts: ProductSummary[], message: string): void {
    removeProducts(removedProducts.map(({ id }) => id));
    showToast({ message, onUndo: () => addProducts(removedProducts) });
  }

  return (
    <>
      <View style={styles.toolbar}>
        <Text role="heading" variant="subheading" style={styles.count}>
          {t('screening.medicineCount', { count: products.length })}
        </Text>
        <Button
          variant="text"
          size="small"
          label={t('screening.clear')}
          onPress={() => removeWithUndo(products, t('screening.cleared'))}
        />
        <Button
          size="small"
          icon="add"
          label={t('common.add')}
          aria-label={t('screening.addMedicine')}
          disabled={isFull}
          onPress={onAdd}
        />
      </View>
      {isFull && (
        <Banner message={t('screening.listFull', { limit: MAXIMUM_SCREENED_PRODUCT_COUNT })} />
      )}
      <ChipGroup>
        {visibleProducts.map((product) => (
          <ProductChip
            key={product.id}
            product={product}
            state={getSubjectState(result, product.id)}
            onRemove={() =>
              removeWithUndo(
                [product],
                t('screening.removed', { name: isolateText(product.tradeName) }),
              )
            }
          />
        ))}
      </ChipGroup>
      {isCollapsible && (
        <Button
          variant="muted"
          size="small"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? t('screening.showFewer') : t('screening.showMore', { hiddenCount })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  count: { flexGrow: 1 },
  chip: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    // Two columns, except that a long name takes a whole line instead of breaking.
    minWidth: '48%',
    maxWidth: '100%',
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  product: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingStart: 10,
    paddingVertical: spacing.xs,
  },
  names: { flexShrink: 1 },
  strength: { marginTop: -2 },
});
