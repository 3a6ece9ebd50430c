import { useTranslation } from 'react-i18next';

import type { ProductSummary } from '@/api/generated';
import { isolateText, useFormatters } from '@/i18n';

interface ProductText {
  /** "Amoxicillin + Clavulanic acid" */
  formatSubstances: (product: ProductSummary) => string;
  /** "625 mg · Tablet" */
  formatPresentation: (product: ProductSummary) => string;
}

export function useProductText(): ProductText {
  const { t } = useTranslation();
  const { selectLocalizedText } = useFormatters();

  return {
    formatSubstances: ({ substances }) =>
      substances.map((substance) => selectLocalizedText(substance, 'name')).join(' + '),
    formatPresentation: ({ strength, doseForm }) =>
      [
        strength && isolateText(strength),
        doseForm !== 'other' && t(`products.doseForm.${doseForm}`),
      ]
        .filter(Boolean)
        .join(' · '),
  };
}
