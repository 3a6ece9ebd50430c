import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProductDetail } from '@/hooks/use-product-detail';
import { useRecordProductView } from '@/hooks/use-recent-products';
import { Banner, Screen } from '@/ui/components';
import { MedicineTile } from '@/ui/illustrations';
import { useProductText } from '@/ui/product-search/use-product-text';
import { AddToScreenButton } from '@/ui/products/add-to-screen-button';
import { PatientConsiderations } from '@/ui/products/patient-considerations';
import { ProductInformation } from '@/ui/products/product-information';
import { ProductPlaceholder } from '@/ui/products/product-placeholder';
import { ProductPresentation } from '@/ui/products/product-presentation';

export default function ProductDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, patientId } = useLocalSearchParams<{ id: string; patientId?: string }>();
  const { formatSubstances } = useProductText();
  const query = useProductDetail(id);
  const { product } = query;
  useRecordProductView(product?.id);

  if (!product) {
    return (
      <Screen hasBackButton>
        <ProductPlaceholder query={query} />
      </Screen>
    );
  }

  return (
    <Screen
      key={product.id}
      hasBackButton
      hasSafetyNotice={!!patientId}
      title={product.tradeName}
      subtitle={formatSubstances(product)}
      titleLeading={<MedicineTile doseForm={product.doseForm} size="large" />}
      footer={!patientId && <AddToScreenButton product={product} />}
    >
      {!!patientId && <PatientConsiderations productId={product.id} patientId={patientId} />}
      {query.error && (
        <Banner tone="neutral" icon="cloud-offline-outline" message={t('products.storedCopy')} />
      )}
      <ProductPresentation product={product} />
      <ProductInformation isSafetyFirst product={product} />
    </Screen>
  );
}
