import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductSummary } from '@/api/generated';
import { MAXIMUM_SCREENED_PRODUCT_COUNT, useScreeningList } from '@/hooks/use-screening-list';
import { isolateText } from '@/i18n';
import { Button, useToast } from '@/ui/components';

export function AddToScreenButton({ product }: { product: ProductSummary }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { showToast } = useToast();
  const { productIds, isFull, addProducts } = useScreeningList();

  function addProduct(): void {
    if (isFull) {
      showToast({ message: t('screening.listFull', { limit: MAXIMUM_SCREENED_PRODUCT_COUNT }) });
      return;
    }
    addProducts([product]);
    showToast({ message: t('products.addedToScreen', { name: isolateText(product.tradeName) }) });
  }

  return productIds.includes(product.id) ? (
    <Button
      variant="secondary"
      icon="shield-checkmark-outline"
      label={t('products.openScreen')}
      onPress={() => router.dismissTo('/screen')}
    />
  ) : (
    <Button icon="add" label={t('products.addToScreen')} onPress={addProduct} />
  );
}
