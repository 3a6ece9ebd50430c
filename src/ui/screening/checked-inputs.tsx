import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CheckedSection, ScreenedMedicine, ScreeningResult } from '@/api/generated';
import { useFormatters } from '@/i18n';
import { hasComparison } from '@/models/screening';
import { Card, Icon, SectionHeading, Text } from '@/ui/components';
import { colors, spacing } from '@/ui/tokens';

interface Coverage {
  assessedCount: number;
  totalCount: number;
}

function getMedicineCoverage(medicines: ScreenedMedicine[]): Coverage {
  const assessedCount = medicines.filter(({ isAssessed }) => isAssessed).length;
  return { assessedCount, totalCount: medicines.length };
}

function getSectionCoverage(
  result: ScreeningResult,
  { section, recordCount }: CheckedSection,
): Coverage {
  if (section === 'medications') {
    return getMedicineCoverage(result.medicines.filter(({ isSubject }) => !isSubject));
  }
  const unresolvedCount = result.profileGaps.filter((gap) => gap.section === section).length;
  return { assessedCount: recordCount - unresolvedCount, totalCount: recordCount };
}

function CheckedRow({
  label,
  assessedCount,
  totalCount,
}: Coverage & { label: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible style={styles.row}>
      {assessedCount === totalCount ? (
        <Icon name="checkmark" size={18} color={colors.brand} />
      ) : (
        <Icon name="help-circle-outline" size={18} color={colors.textSecondary} />
      )}
      <Text style={styles.label}>{label}</Text>
      <Text variant="caption" color={colors.textSecondary} style={styles.value}>
        {totalCount === 0
          ? t('screening.noneRecorded')
          : t('screening.coverage', { assessedCount, totalCount })}
      </Text>
    </View>
  );
}

export function CheckedInputs({ result }: { result: ScreeningResult }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (!hasComparison(result)) return null;

  return (
    <>
      <SectionHeading title={t('screening.whatWeChecked')} />
      <Card>
        <CheckedRow
          label={t('screening.listedMedicines')}
          {...getMedicineCoverage(result.medicines.filter(({ isSubject }) => isSubject))}
        />
        {result.checkedSections.map((checkedSection) => (
          <CheckedRow
            key={checkedSection.section}
            label={t(`profile.section.${checkedSection.section}`)}
            {...getSectionCoverage(result, checkedSection)}
          />
        ))}
        <View style={styles.limits}>
          {!result.hasPatient && <Text variant="label">{t('screening.eachOtherOnly')}</Text>}
          <Text variant="caption" color={colors.textSecondary}>
            {t('screening.limits')}
          </Text>
          <Text variant="caption" color={colors.textSecondary}>
            {t('screening.checkedAt', { time: formatDateTime(result.assessedAt) })}
          </Text>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  value: { maxWidth: '45%' },
  limits: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
});
