import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportItem } from '@/hooks/use-reports';
import { useRecord } from '@/hooks/use-stored-data';
import { isolateText, useFormatters } from '@/i18n';
import { ListRow, RowGroup, Tag, Text } from '@/ui/components';
import { MedicineTile } from '@/ui/illustrations';
import { spacing } from '@/ui/tokens';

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
    <RowGroup>
      <ListRow
        title={medicineName}
        subtitle={reference ? isolateText(reference) : undefined}
        leading={<MedicineTile doseForm={medication?.product?.doseForm} />}
        onPress={() => router.push(`/reports/${id}`)}
      >
        <Text numberOfLines={2}>{isolateText(description)}</Text>
        <View style={styles.tags}>
          <Tag
            icon={STATE_ICONS[state]}
            tone={state === 'submitted' ? 'brand' : 'neutral'}
            label={t(`reports.state.${state}`, { date: formatDate(createdAt) })}
          />
          {serious && <Tag label={t('reports.serious')} />}
        </View>
      </ListRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
