import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductSummary } from '@/api/generated';
import { ListRow, Tag, Text } from '@/ui/components';
import { MedicineTile } from '@/ui/illustrations';
import { colors } from '@/ui/tokens';

import { useProductText } from './use-product-text';

interface ProductRowProps {
  product: ProductSummary;
  onPress?: () => void;
  /** Replaces the chevron. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  disabled?: boolean;
  children?: ReactNode;
}

/** A row for a `RowGroup`. */
export function ProductRow({ product, children, ...rowProps }: ProductRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatSubstances, formatPresentation } = useProductText();
  const substances = formatSubstances(product);

  return (
    <ListRow
      {...rowProps}
      title={product.tradeName}
      subtitle={substances === product.tradeName ? undefined : substances}
      leading={<MedicineTile doseForm={product.doseForm} size="small" />}
    >
      <Text variant="caption" weight="medium" color={colors.brand}>
        {formatPresentation(product)}
      </Text>
      {!product.isAssessed && <Tag label={t('medicationForm.search.noContent')} />}
      {children}
    </ListRow>
  );
}
