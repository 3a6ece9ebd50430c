import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Finding } from '@/api/generated';
import { useFormatters } from '@/i18n';
import { Text } from '@/ui/components';
import { ReviewNote } from '@/ui/products/review-note';
import { colors, spacing } from '@/ui/tokens';

interface DetailProps {
  name: 'detail' | 'consequence' | 'precaution' | 'monitoring';
  textEn: string | null;
  textAr: string | null;
}

function Detail({ name, textEn, textAr }: DetailProps): ReactElement | null {
  const { t } = useTranslation();
  const { selectLocalizedText } = useFormatters();
  if (!textEn) return null;

  return (
    <View accessible>
      <Text variant="caption" weight="semibold" color={colors.textSecondary}>
        {t(`screening.field.${name}`)}
      </Text>
      <Text>{selectLocalizedText({ textEn, textAr: textAr ?? '' }, 'text')}</Text>
    </View>
  );
}

export function FindingDetails({ finding }: { finding: Finding }): ReactElement {
  const { t } = useTranslation();
  const { interaction, source } = finding;

  return (
    <View style={styles.details}>
      <Detail name="detail" textEn={finding.detailEn} textAr={finding.detailAr} />
      {interaction &&
        (['consequence', 'precaution', 'monitoring'] as const).map((name) => (
          <Detail
            key={name}
            name={name}
            textEn={interaction[`${name}En`]}
            textAr={interaction[`${name}Ar`]}
          />
        ))}
      {!!source && (
        <View accessible style={styles.source}>
          <Text variant="caption" weight="semibold" color={colors.textSecondary}>
            {t('screening.field.source')}
          </Text>
          <Text variant="footnote" color={colors.textSecondary}>
            {source}
          </Text>
          <ReviewNote isReviewed={finding.isReviewed} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  source: {
    gap: spacing.xs,
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
