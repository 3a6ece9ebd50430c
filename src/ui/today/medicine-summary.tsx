import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AlertState } from '@/models/alert-state';
import { getMedicationName, type Medication } from '@/models/records';
import { Text, Touchable } from '@/ui/components';
import { MedicineTile } from '@/ui/illustrations';
import { SafetyBadge } from '@/ui/safety';
import { colors, spacing } from '@/ui/tokens';

interface MedicineSummaryProps {
  medication: Medication;
  alertState: AlertState;
  detail: string;
  tag?: ReactNode;
  onPress: () => void;
}

/** The pressable top of a card on Today. */
export function MedicineSummary({
  medication,
  alertState,
  detail,
  tag,
  onPress,
}: MedicineSummaryProps): ReactElement {
  const badge = ['red', 'orange'].includes(alertState) && <SafetyBadge state={alertState} />;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <MedicineTile doseForm={medication.product?.doseForm} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <Text variant="subheading">{getMedicationName(medication)}</Text>
            <Text variant="caption" color={colors.textSecondary}>
              {detail}
            </Text>
          </View>
          {tag || badge}
        </View>
        {!!tag && badge}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, justifyContent: 'center', gap: 6 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
});
