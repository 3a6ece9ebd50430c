import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductDetail, SectionType } from '@/api/generated';
import { useFormatters } from '@/i18n';
import {
  GUIDANCE_TOPICS,
  listAvailableTopics,
  listSubstancesWithoutContent,
  SAFETY_TOPICS,
} from '@/models/product-information';
import { Banner, Card, SectionHeading } from '@/ui/components';

import { ProductSources } from './product-sources';
import { TopicCarousel } from './topic-carousel';
import { TopicContent } from './topic-content';

interface ProductInformationProps {
  product: ProductDetail;
  /** The topic to open, which is listed even when the product has no text for it. */
  initialTopic?: SectionType;
  /** Shows the safety sections before the guidance on use, as prescribers read them. */
  isSafetyFirst?: boolean;
}

function MissingContentBanner({ product }: { product: ProductDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatList, selectLocalizedText } = useFormatters();
  const names = listSubstancesWithoutContent(product).map((substance) =>
    selectLocalizedText(substance, 'name'),
  );

  return (
    <Banner
      tone="neutral"
      icon="document-text-outline"
      title={t(product.sections.length > 0 ? 'products.partialContent' : 'products.noContent')}
      message={t('products.noContentMessage', { substances: formatList(names) })}
    />
  );
}

/** A product's label information, as direct children of a `Screen`. It holds no findings. */
export function ProductInformation({
  product,
  initialTopic,
  isSafetyFirst = false,
}: ProductInformationProps): ReactElement {
  const { t } = useTranslation();

  function renderCarousel(title: string, allTopics: readonly SectionType[]): ReactElement | null {
    const topics = listAvailableTopics(product, allTopics, initialTopic);
    if (topics.length === 0) return null;

    return (
      <TopicCarousel
        key={[product.id, initialTopic, ...topics].join()}
        title={title}
        product={product}
        topics={topics}
        initialTopic={initialTopic}
      />
    );
  }

  const guidance = renderCarousel(t('products.usingItSafely'), GUIDANCE_TOPICS);
  const safetySections = renderCarousel(t('products.safetyInformation'), SAFETY_TOPICS);

  return (
    <>
      {!product.isAssessed && <MissingContentBanner product={product} />}
      {isSafetyFirst ? [safetySections, guidance] : [guidance, safetySections]}
      {product.sections.length > 0 && (
        <>
          <SectionHeading title={t('products.topic.labEffect')} />
          <Card>
            <TopicContent product={product} topic="labEffect" />
          </Card>
        </>
      )}
      <ProductSources product={product} />
    </>
  );
}
