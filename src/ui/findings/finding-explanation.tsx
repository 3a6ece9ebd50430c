import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Finding } from '@/api/generated';
import { isolateText, useFormatters } from '@/i18n';
import { Text } from '@/ui/components';
import { ReviewNote } from '@/ui/products/review-note';
import { useSafetyAppearance } from '@/ui/safety';
import { colors } from '@/ui/tokens';

import { Explanation } from './explanation';

function LabelledText({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View>
      <Text variant="caption" weight="semibold" color={colors.textSecondary}>
        {label}
      </Text>
      <Text>{text}</Text>
    </View>
  );
}

function FindingSource({ source, isReviewed }: Finding): ReactElement | null {
  const { t } = useTranslation();
  if (!source) return null;

  return (
    <View>
      <Text variant="footnote" color={colors.textSecondary}>
        {t('findings.source', { source: isolateText(source) })}
      </Text>
      <ReviewNote isReviewed={isReviewed} />
    </View>
  );
}

/** A finding for a patient, who never sees the precaution that is written for prescribers. */
export function FindingExplanation({ finding }: { finding: Finding }): ReactElement {
  const { t } = useTranslation();
  const { selectLocalizedText } = useFormatters();
  const { textColor } = useSafetyAppearance(finding.color);
  const { interaction, medicines, kind, section } = finding;

  const category = interaction
    ? t(`findings.severity.${interaction.severity}`)
    : t(`findings.kind.${kind === 'allergy' && section === 'pastReaction' ? section : kind}`);
  const detail = interaction
    ? medicines.map((medicine) => selectLocalizedText(medicine, 'substanceName')).join(' + ')
    : selectLocalizedText(
        { detailEn: finding.detailEn ?? '', detailAr: finding.detailAr ?? '' },
        'detail',
      );

  return (
    <Explanation
      overline={category}
      overlineColor={finding.color === 'green' ? colors.brand : textColor}
      title={selectLocalizedText(finding, 'reason')}
      message={detail}
    >
      {interaction && (
        <>
          <LabelledText
            label={t('findings.consequence')}
            text={selectLocalizedText(interaction, 'consequence')}
          />
          <LabelledText
            label={t('findings.monitoring')}
            text={selectLocalizedText(interaction, 'monitoring')}
          />
        </>
      )}
      <FindingSource {...finding} />
    </Explanation>
  );
}
