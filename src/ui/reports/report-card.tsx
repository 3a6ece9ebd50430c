import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportItem } from '@/hooks/use-reports';
import { useRecord } from '@/hooks/use-stored-data';
import { isolateText, useFormatters } from '@/i18n';
import { Card, Icon, Tag, Text } from '@/ui/components';
import { RowText } from '@/ui/components/rows/row-text';
import { MedicineTile } from '@/ui/illustrations';
import { colors, spacing } from '@/ui/tokens';

const STATE_ICONS = {
  queued: 'time-outline',
  submitted: 'checkmark',
  refused: 'close-circle-outline',
} as const;

export function ReportCard({ report, state }: ReportItem): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useFormatters();
  const medication = useRecord('medications', report.medicationId);
  const { id, medicineName, description, serious, reference, createdAt } = report;

  return (
    <Card onPress={() => router.push(`/reports/${id}`)}>
      <View style={styles.header}>
        <MedicineTile doseForm={medication?.product?.doseForm} size="small" />
        <RowText title={medicineName} subtitle={reference ? isolateText(reference) : undefined} />
        <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
      </View>
      <Text numberOfLines={2} color={colors.textSecondary}>
        {isolateText(description)}
      </Text>
      <View style={styles.tags}>
        <Tag
          icon={STATE_ICONS[state]}
          tone={state === 'submitted' ? 'brand' : 'neutral'}
          label={t(`reports.state.${state}`, { date: formatDate(createdAt) })}
        />
        {serious && <Tag label={t('reports.serious')} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
