import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnassessedInput } from '@/api/generated';
import { isolateText, useFormatters } from '@/i18n';
import { Button } from '@/ui/components';

import { Explanation } from './explanation';
import { UnresolvedEntryGap } from './unresolved-entry-gap';

export function useGapName(): (gap: UnassessedInput) => string {
  const { selectLocalizedText } = useFormatters();
  return ({ nameEn, nameAr }) =>
    selectLocalizedText({ nameEn: nameEn ?? '', nameAr: nameAr ?? '' }, 'name');
}

export function GapExplanation({ gap }: { gap: UnassessedInput }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const name = isolateText(useGapName()(gap));

  switch (gap.reason) {
    case 'unresolvedEntry':
      return <UnresolvedEntryGap gap={gap} />;
    case 'noContent':
      return (
        <Explanation
          title={t('findings.gap.noContent.title', { name })}
          message={t('findings.gap.noContent.message')}
        />
      );
    case 'otherMedicineUnassessed':
      return (
        <Explanation
          title={t('findings.gap.otherMedicine.title', { name })}
          message={t('findings.gap.otherMedicine.message')}
        >
          <Button
            size="small"
            variant="muted"
            label={t('findings.gap.otherMedicine.open')}
            onPress={() => router.push(`/medication/${gap.recordId}`)}
          />
        </Explanation>
      );
    // Free text is explained from the local record, and a patient withholds nothing from themself.
    case 'freeText':
    case 'sectionNotShared':
      return null;
  }
}
