import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductSummary } from '@/api/generated';
import { useScreening } from '@/hooks/use-screening';
import { useScreeningList } from '@/hooks/use-screening-list';
import { AccountButton } from '@/ui/account/account-button';
import { EmptyState, Screen } from '@/ui/components';
import { ProductPickerSheet } from '@/ui/product-search/product-picker-sheet';
import { ScreeningListEditor } from '@/ui/screening/screening-list-editor';
import { ScreeningPanel } from '@/ui/screening/screening-panel';

export default function ScreeningScreen(): ReactElement {
  const { t } = useTranslation();
  const { productIds, addProducts } = useScreeningList();
  const screening = useScreening(productIds);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = (): void => setIsPickerVisible(true);

  function selectProduct(product: ProductSummary): void {
    addProducts([product]);
    setIsPickerVisible(false);
  }

  return (
    <Screen
      hasSafetyNotice
      title={t('tabs.screen')}
      subtitle={t('screening.subtitle')}
      headerAction={<AccountButton />}
    >
      {productIds.length === 0 ? (
        <EmptyState
          illustration="screening"
          title={t('screening.emptyTitle')}
          message={t('screening.emptyMessage')}
          action={{ label: t('screening.addMedicine'), icon: 'add', onPress: openPicker }}
        />
      ) : (
        <ScreeningListEditor result={screening.result} onAdd={openPicker} />
      )}
      <ScreeningPanel screening={screening} />
      <ProductPickerSheet
        isVisible={isPickerVisible}
        addedProductIds={productIds}
        onSelect={selectProduct}
        onClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}
