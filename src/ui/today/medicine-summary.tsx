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
  const hasBadge = alertState === 'red' || alertState === 'orange';

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <MedicineTile doseForm={medication.product?.doseForm} />
      <View style={styles.content}>
        <View style={styles.titles}>
          <Text variant="subheading">{getMedicationName(medication)}</Text>
          <Text variant="caption" color={colors.textSecondary}>
            {detail}
          </Text>
        </View>
        {!!tag && <View>{tag}</View>}
        {hasBadge && (
          <View>
            <SafetyBadge state={alertState} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: 6,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
});
