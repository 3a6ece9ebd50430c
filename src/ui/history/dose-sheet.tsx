import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DoseActions } from '@/hooks/use-dose-actions';
import { useFormatters } from '@/i18n';
import { toTimeString } from '@/models/date-strings';
import { getMedicationName } from '@/models/records';
import {
  getDoseState,
  isAsNeededDose,
  isRecorded,
  MISSED_AFTER_MS,
  resolveTakenTime,
  type Dose,
  type DoseAction,
} from '@/models/schedule';
import { getTakenTime } from '@/models/today';
import { Banner, ListRow, OptionRow, PickerPrompt, RowGroup, Sheet } from '@/ui/components';
import { useMedicationText } from '@/ui/medications/use-medication-text';
import { spacing } from '@/ui/tokens';

import { useDoseText } from './use-dose-text';

interface DoseSheetProps {
  dose: Dose;
  now: number;
  actions: DoseActions;
  onClose: () => void;
  /** Adds a link to Medication Detail. */
  hasMedicationLink?: boolean;
}

export function createGuidancePath({ medication }: Dose): Href {
  return `/medication/${medication.id}?topic=missedDose`;
}

/** Records or corrects one dose. Open for as long as it is mounted. */
export function DoseSheet({
  dose,
  now,
  actions,
  onClose,
  hasMedicationLink = false,
}: DoseSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { formatDose } = useMedicationText();
  const { formatDayTime, formatTakenTime } = useDoseText(now);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [hasTimeError, setHasTimeError] = useState(false);
  const isTaken = dose.log?.status === 'taken';
  const isSkipped = dose.log?.status === 'skipped';
  const isAsNeeded = isAsNeededDose(dose);
  const isOverdue = now >= dose.time + MISSED_AFTER_MS;

  function selectAction(action: DoseAction, isSelected: boolean, actionTime?: number): void {
    onClose();
    if (!isSelected) actions.logDoses([dose], action, actionTime);
  }

  function confirmTime(value: Date): void {
    const takenTime = resolveTakenTime(dose, toTimeString(value), Date.now());
    setIsPickerOpen(false);
    setHasTimeError(takenTime === undefined);
    if (takenTime !== undefined) selectAction('taken', false, takenTime);
  }

  function openPath(path: Href): void {
    onClose();
    router.navigate(path);
  }

  const newTakenTime = isOverdue
    ? t('history.sheet.onTime', { time: formatTime(new Date(dose.time)) })
    : t('history.sheet.justNow');

  return (
    <Sheet
      isVisible
      title={getMedicationName(dose.medication)}
      subtitle={`${formatDose(dose)} · ${formatDayTime(dose.time)}`}
      header={hasTimeError && <Banner tone="error" message={t('history.sheet.futureTime')} />}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t('history.sheet.status')} style={styles.options}>
        <OptionRow
          icon="checkmark"
          title={t('today.state.taken')}
          subtitle={isTaken ? formatTakenTime(dose) : newTakenTime}
          isSelected={isTaken}
          onPress={() => selectAction('taken', isTaken, isOverdue ? dose.time : undefined)}
        />
        {!isAsNeeded && (
          <OptionRow
            icon="remove"
            title={t('today.state.skipped')}
            isSelected={isSkipped}
            onPress={() => selectAction('skipped', isSkipped)}
          />
        )}
        <OptionRow
          icon={isAsNeeded ? 'close' : 'time-outline'}
          title={t(isAsNeeded ? 'history.sheet.notTaken' : 'history.sheet.notRecorded')}
          isSelected={!isRecorded(dose.log)}
          onPress={() => selectAction('cleared', !isRecorded(dose.log))}
        />
      </View>
      <RowGroup>
        <ListRow title={t('history.sheet.otherTime')} onPress={() => setIsPickerOpen(true)} />
        {getDoseState(dose, now) === 'missed' && (
          <ListRow
            title={t('history.sheet.guidance')}
            onPress={() => openPath(createGuidancePath(dose))}
          />
        )}
        {hasMedicationLink && (
          <ListRow
            title={t('history.sheet.medication')}
            onPress={() => openPath(`/medication/${dose.medication.id}`)}
          />
        )}
      </RowGroup>
      {isPickerOpen && (
        <PickerPrompt
          mode="time"
          label={t('history.sheet.timeTaken')}
          initialValue={new Date(Math.min(getTakenTime(dose), now))}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
