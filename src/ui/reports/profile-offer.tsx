import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAssessments } from '@/hooks/use-assessments';
import type { PastReaction } from '@/hooks/use-past-reaction';
import { isolateText, useFormatters } from '@/i18n';
import { toDateString } from '@/models/date-strings';
import { createListItem } from '@/models/medication-list';
import { Banner, Button, Card, Text } from '@/ui/components';
import { MedicationCard } from '@/ui/medications/medication-card';
import { colors } from '@/ui/tokens';

interface ProfileOfferProps extends PastReaction {
  medicineName: string;
}

/** Offers to record the reaction in the profile, and then shows the medication's new color. */
export function ProfileOffer({
  medicineName,
  medication,
  product,
  missingTerms,
  addToProfile,
  isSaving,
  hasSaveFailed,
}: ProfileOfferProps): ReactElement {
  const { t } = useTranslation();
  const { formatList, selectLocalizedText } = useFormatters();
  const assessments = useAssessments();
  const name = isolateText(medicineName);

  if (missingTerms.length === 0) {
    return (
      <>
        <Banner
          icon="checkmark"
          title={t('reports.profile.recordedTitle')}
          message={t('reports.profile.recordedMessage', { name })}
        />
        {medication && (
          <MedicationCard {...createListItem(medication, assessments, toDateString(new Date()))} />
        )}
      </>
    );
  }

  function getExplanation(): string {
    if (!product) return t('reports.profile.freeText', { name });
    const names = product.substances.map((substance) => selectLocalizedText(substance, 'name'));
    const key = names.length > 1 ? 'combination' : 'singleSubstance';
    return t(`reports.profile.${key}`, { name, substances: formatList(names) });
  }

  return (
    <Card tone="brand">
      <Text role="heading" variant="subheading" color={colors.brand}>
        {t('reports.profile.title')}
      </Text>
      <Text>{getExplanation()}</Text>
      <Text variant="caption" color={colors.textSecondary}>
        {t('reports.profile.note')}
      </Text>
      {hasSaveFailed && <Banner tone="error" message={t('reports.saveFailed')} />}
      <Button
        size="medium"
        icon="add"
        label={t('reports.profile.add')}
        isLoading={isSaving}
        onPress={addToProfile}
      />
    </Card>
  );
}
