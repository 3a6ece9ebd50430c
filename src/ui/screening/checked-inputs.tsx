import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CheckedSection, ScreenedMedicine, ScreeningResult } from '@/api/generated';
import { useFormatters } from '@/i18n';
import { hasComparison } from '@/models/screening';
import { Card, Icon, SectionHeading, Text } from '@/ui/components';
import { colors, spacing } from '@/ui/tokens';

function CheckedRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Icon name="checkmark" size={18} color={colors.brand} />
      <Text style={styles.label}>{label}</Text>
      <Text variant="caption" color={colors.textSecondary} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export function CheckedInputs({ result }: { result: ScreeningResult }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (!hasComparison(result)) return null;

  function describeCoverage(medicines: ScreenedMedicine[]): string {
    const assessedCount = medicines.filter(({ isAssessed }) => isAssessed).length;
    return t('screening.coverage', { assessedCount, totalCount: medicines.length });
  }

  function describeSection({ section, recordCount }: CheckedSection): string {
    if (recordCount === 0) return t('screening.noneRecorded');
    if (section === 'medications') {
      return describeCoverage(result.medicines.filter(({ isSubject }) => !isSubject));
    }
    const unresolvedCount = result.profileGaps.filter((gap) => gap.section === section).length;
    return t('screening.coverage', {
      assessedCount: recordCount - unresolvedCount,
      totalCount: recordCount,
    });
  }

  return (
    <>
      <SectionHeading title={t('screening.whatWeChecked')} />
      <Card>
        <CheckedRow
          label={t('screening.listedMedicines')}
          value={describeCoverage(result.medicines.filter(({ isSubject }) => isSubject))}
        />
        {result.checkedSections.map((checkedSection) => (
          <CheckedRow
            key={checkedSection.section}
            label={t(`profile.section.${checkedSection.section}`)}
            value={describeSection(checkedSection)}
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
