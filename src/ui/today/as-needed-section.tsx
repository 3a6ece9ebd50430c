import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAssessments } from '@/hooks/use-assessments';
import type { DoseActions } from '@/hooks/use-dose-actions';
import { getMedicationName } from '@/models/records';
import type { AsNeededMedication } from '@/models/today';
import { Button, Card, SectionHeading, Text } from '@/ui/components';
import { useDoseText } from '@/ui/history/use-dose-text';
import { useMedicationText } from '@/ui/medications/use-medication-text';
import { colors, spacing } from '@/ui/tokens';

import { MedicineSummary } from './medicine-summary';

interface AsNeededSectionProps {
  items: AsNeededMedication[];
  now: number;
  actions: DoseActions;
}

export function AsNeededSection({
  items,
  now,
  actions,
}: AsNeededSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDose } = useMedicationText();
  const { formatDayTime } = useDoseText(now);
  const { getMedicationState } = useAssessments();
  if (items.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeading tone="brand" title={t('today.asNeeded.title')} />
      {items.map(({ medication, lastTakenTime }) => (
        <Card key={medication.id} style={styles.card}>
          <MedicineSummary
            medication={medication}
            alertState={getMedicationState(medication.id)}
            detail={formatDose(medication)}
            onPress={() => router.push(`/medication/${medication.id}`)}
          />
          <View style={styles.footer}>
            <View style={styles.lastDose}>
              <Text variant="footnote" color={colors.textSecondary}>
                {t('today.asNeeded.lastDose')}
              </Text>
              <Text variant="caption" weight="semibold">
                {lastTakenTime === undefined
                  ? t('today.asNeeded.noRecentDose')
                  : formatDayTime(lastTakenTime)}
              </Text>
            </View>
            <Button
              label={t('today.asNeeded.log')}
              aria-label={t('today.actions.label', {
                action: t('today.asNeeded.log'),
                name: getMedicationName(medication),
              })}
              icon="add"
              variant="muted"
              size="small"
              style={styles.button}
              onPress={() => actions.logAsNeededDose(medication)}
            />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  card: { gap: spacing.md },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  lastDose: { flexGrow: 1, flexShrink: 1 },
  button: { paddingHorizontal: spacing.md },
});
