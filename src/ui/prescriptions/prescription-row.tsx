import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PrescriptionSummary } from '@/api/generated';
import { useFormatters } from '@/i18n';
import { getPrescriptionState } from '@/models/prescription';
import { ListRow, Tag, Text } from '@/ui/components';
import { SafetyBadge } from '@/ui/safety';
import { colors } from '@/ui/tokens';

const MAXIMUM_NAME_COUNT = 3;

interface PrescriptionRowProps {
  prescription: PrescriptionSummary;
  isPatientNamed?: boolean;
}

/** A row for a `RowGroup`. */
export function PrescriptionRow({
  prescription,
  isPatientNamed = false,
}: PrescriptionRowProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate, formatList } = useFormatters();
  const { id, items, status, patientName, hasAccessEnded, finalisedAt, updatedAt } = prescription;
  const state = getPrescriptionState(prescription);

  const names = items.slice(0, MAXIMUM_NAME_COUNT).map(({ product }) => product.tradeName);
  if (items.length > names.length) {
    names.push(t('prescriptions.moreItems', { count: items.length - names.length }));
  }
  const medicines = formatList(names) || t('prescriptions.noItems');
  const date = formatDate(finalisedAt ?? updatedAt);
  const patientText =
    patientName ?? t(hasAccessEnded ? 'errors.accessEnded' : 'prescriptions.noPatient');

  return (
    <ListRow
      title={isPatientNamed ? patientText : medicines}
      subtitle={isPatientNamed ? medicines : undefined}
      onPress={() => router.push(`/prescription/${id}`)}
    >
      <View style={styles.tags}>
        <Tag
          label={t(`prescriptions.status.${status}`)}
          icon={status === 'final' ? 'lock-closed-outline' : 'create-outline'}
          tone={status === 'final' ? 'brand' : 'neutral'}
        />
        {state && <SafetyBadge state={state} />}
        <Text variant="caption" color={colors.textSecondary}>
          {date}
        </Text>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
