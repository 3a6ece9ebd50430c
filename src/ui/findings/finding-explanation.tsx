import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Finding } from '@/api/generated';
import { useFormatters } from '@/i18n';
import { Text } from '@/ui/components';
import { useSafetyAppearance } from '@/ui/safety';
import { colors } from '@/ui/tokens';

import { Explanation } from './explanation';
import { FindingSource } from './finding-source';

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
      {!!finding.source && (
        <FindingSource source={finding.source} isReviewed={finding.isReviewed} />
      )}
    </Explanation>
  );
}
