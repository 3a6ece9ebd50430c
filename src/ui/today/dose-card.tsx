import { router } from 'expo-router';
import isEqual from 'lodash/isEqual';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DoseActions } from '@/hooks/use-dose-actions';
import type { AlertState } from '@/models/alert-state';
import { getMedicationName } from '@/models/records';
import { getDoseState, getWallDay, type Dose, type DoseAction } from '@/models/schedule';
import { isOpenDose } from '@/models/today';
import { Button, Card, type ButtonProps } from '@/ui/components';
import { createGuidancePath } from '@/ui/history/dose-sheet';
import { DoseStateTag } from '@/ui/history/dose-state-tag';
import { useDoseText } from '@/ui/history/use-dose-text';
import { colors, spacing } from '@/ui/tokens';

import { MedicineSummary } from './medicine-summary';

interface DoseCardProps {
  dose: Dose;
  alertState: AlertState;
  now: number;
  actions: DoseActions;
  onSelect: (doseId: string) => void;
}

function DoseCardContent({
  dose,
  alertState,
  now,
  actions,
  onSelect,
}: DoseCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDetail } = useDoseText(now);
  const state = getDoseState(dose, now);
  const name = getMedicationName(dose.medication);

  function getButtonProps(label: string): Omit<ButtonProps, 'onPress'> {
    const accessibleLabel = t('today.actions.label', { action: label, name });
    return {
      label,
      'aria-label': accessibleLabel,
      size: 'small',
      variant: 'muted',
      style: styles.button,
    };
  }

  function logDose(action: DoseAction): void {
    actions.logDoses([dose], action);
  }

  return (
    <Card style={[styles.card, state === 'due' && styles.dueCard]}>
      <MedicineSummary
        medication={dose.medication}
        alertState={alertState}
        detail={formatDetail(dose)}
        tag={state !== 'due' && state !== 'upcoming' && <DoseStateTag state={state} />}
        onPress={() => onSelect(dose.id)}
      />
      {isOpenDose(dose, now) && (
        <View style={styles.buttons}>
          <Button
            {...getButtonProps(t('today.actions.take'))}
            variant="primary"
            icon="checkmark"
            style={styles.primaryButton}
            onPress={() => logDose('taken')}
          />
          {state === 'due' && (
            <Button
              {...getButtonProps(t('today.actions.snooze'))}
              onPress={() => logDose('snoozed')}
            />
          )}
          <Button {...getButtonProps(t('today.actions.skip'))} onPress={() => logDose('skipped')} />
        </View>
      )}
      {state === 'missed' && getWallDay(dose.time) === getWallDay(now) && (
        <View style={styles.buttons}>
          <Button
            {...getButtonProps(t('today.actions.guidance'))}
            onPress={() => router.push(createGuidancePath(dose))}
          />
          <Button
            {...getButtonProps(t('today.actions.takeLate'))}
            onPress={() => logDose('taken')}
          />
        </View>
      )}
    </Card>
  );
}

// Each log rebuilds every dose object, so comparing by value lets the unchanged cards skip rendering.
export const DoseCard = memo(DoseCardContent, isEqual);

const BORDER_WIDTH = 1.5;

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.transparent,
  },
  dueCard: { borderColor: colors.brand },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: 10 },
  primaryButton: { flexGrow: 3, paddingHorizontal: 10 },
});
