import { useRouter } from 'expo-router';
import uniq from 'lodash/uniq';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductDetail } from '@/api/generated';
import { isolateText, useFormatters } from '@/i18n';
import { ListRow, RowGroup, Sheet, Tag, ValueRow } from '@/ui/components';
import { ProductRow } from '@/ui/product-search/product-row';

/** The strength, dosage form and route, and the way to the product's variants. */
export function ProductPresentation({ product }: { product: ProductDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const router = useRouter();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { strength, doseForm, route, variants } = product;
  const variantStrengths = uniq(variants.flatMap((variant) => variant.strength || []));

  function openVariant(id: string): void {
    setIsSheetVisible(false);
    router.setParams({ id });
  }

  return (
    <>
      <RowGroup>
        {!!strength && <ValueRow label={t('products.strength')} value={strength} />}
        <ValueRow label={t('products.dosageForm')} value={t(`products.doseForm.${doseForm}`)} />
        <ValueRow label={t('products.administrationRoute')} value={t(`products.route.${route}`)} />
        {variants.length > 0 && (
          <ListRow
            title={t('products.variants')}
            subtitle={variantStrengths.map(isolateText).join(' · ')}
            value={formatNumber(variants.length)}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </RowGroup>
      <Sheet
        isVisible={isSheetVisible}
        title={t('products.variants')}
        onClose={() => setIsSheetVisible(false)}
      >
        <RowGroup>
          {variants.map((variant) => (
            <ProductRow key={variant.id} product={variant} onPress={() => openVariant(variant.id)}>
              {variant.route !== route && <Tag label={t(`products.route.${variant.route}`)} />}
            </ProductRow>
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
