import { isMatch } from 'date-fns/isMatch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ContentSource, ProductDetail } from '@/api/generated';
import { isolateText, useFormatters } from '@/i18n';
import { RowGroup, SectionHeading, Text } from '@/ui/components';
import { colors, spacing } from '@/ui/tokens';

import { ReviewNote } from './review-note';

interface SourceRowProps {
  title: string;
  source: Pick<ContentSource, 'sourceRef' | 'sourceVersion'>;
  /** Undefined for a source that supplies no clinical text. */
  isReviewed?: boolean;
}

function SourceRow({ title, source, isReviewed }: SourceRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function describeVersion(version: string): string {
    if (isMatch(version, 'yyyy-MM-dd')) return t('products.dated', { date: formatDate(version) });
    if (!/\d/.test(version)) return t('products.undated');
    return t('products.version', { version: isolateText(version) });
  }

  return (
    <View accessible style={styles.row}>
      <View style={styles.titleRow}>
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color={colors.textSecondary}>
          {describeVersion(source.sourceVersion)}
        </Text>
      </View>
      <Text variant="caption" color={colors.textSecondary}>
        {source.sourceRef}
      </Text>
      {isReviewed !== undefined && <ReviewNote isReviewed={isReviewed} />}
    </View>
  );
}

export function ProductSources({ product }: { product: ProductDetail }): ReactElement {
  const { t } = useTranslation();
  const { selectLocalizedText } = useFormatters();

  return (
    <>
      <SectionHeading title={t('products.sources')} />
      <RowGroup>
        {product.substances.map((substance) => {
          const source = product.contentSources.find((item) => item.substanceId === substance.id);
          return (
            source && (
              <SourceRow
                key={substance.id}
                title={selectLocalizedText(substance, 'name')}
                source={source}
                isReviewed={source.reviewedAt !== null}
              />
            )
          );
        })}
        <SourceRow title={t('products.productRecord')} source={product} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
