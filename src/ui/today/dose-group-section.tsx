import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAssessments } from '@/hooks/use-assessments';
import type { DoseActions } from '@/hooks/use-dose-actions';
import { useFormatters } from '@/i18n';
import { getDoseState, getWallDay } from '@/models/schedule';
import type { DoseGroup } from '@/models/today';
import { Button, SectionHeading } from '@/ui/components';
import { useDoseText } from '@/ui/history/use-dose-text';
import { spacing } from '@/ui/tokens';

import { DoseCard } from './dose-card';

interface DoseGroupSectionProps {
  group: DoseGroup;
  selectedDay: number;
  now: number;
  actions: DoseActions;
  onSelectDose: (doseId: string) => void;
}

export function DoseGroupSection({
  group: { time, doses, openDoses },
  selectedDay,
  now,
  actions,
  onSelectDose,
}: DoseGroupSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { formatDayTime } = useDoseText(now);
  const { getMedicationState } = useAssessments();
  const timeText =
    getWallDay(time) === selectedDay ? formatTime(new Date(time)) : formatDayTime(time);
  const isDue = openDoses.some((dose) => getDoseState(dose, now) === 'due');

  return (
    <View style={styles.section}>
      <SectionHeading
        tone="brand"
        title={isDue ? t('today.groupDue', { time: timeText }) : timeText}
        action={
          openDoses.length > 1 && (
            <Button
              label={t('today.actions.takeAll')}
              aria-label={t('today.actions.label', {
                action: t('today.actions.takeAll'),
                name: timeText,
              })}
              icon="checkmark-done"
              variant="text"
              size="small"
              style={styles.takeAll}
              onPress={() => actions.logDoses(openDoses, 'taken')}
            />
          )
        }
      />
      {doses.map((dose) => (
        <DoseCard
          key={dose.id}
          dose={dose}
          alertState={getMedicationState(dose.medication.id)}
          now={now}
          actions={actions}
          onSelect={onSelectDose}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  // Keeps the heading's height when the button disappears.
  takeAll: { marginVertical: -spacing.sm - 2 },
});
