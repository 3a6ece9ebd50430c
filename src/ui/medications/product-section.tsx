import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SectionType } from '@/api/generated';
import { useProductDetail } from '@/hooks/use-product-detail';
import { Banner, SkeletonList } from '@/ui/components';
import { ProductInformation } from '@/ui/products/product-information';
import { ProductSources } from '@/ui/products/product-sources';

interface ProductSectionProps {
  productId: string;
  topic: SectionType | undefined;
}

export function ProductSection({ productId, topic }: ProductSectionProps): ReactElement {
  const { t } = useTranslation();
  const { product, isFetching, refetch } = useProductDetail(productId);

  // The color panel already reports missing content, unless a link requested `topic`.
  if (product?.sections.length === 0 && !topic) return <ProductSources product={product} />;
  if (product) return <ProductInformation product={product} initialTopic={topic} />;
  if (isFetching) return <SkeletonList rowCount={1} />;
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      message={t('medications.detail.informationUnavailable')}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}
