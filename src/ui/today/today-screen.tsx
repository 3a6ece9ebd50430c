import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDoseActions } from '@/hooks/use-dose-actions';
import { useUser } from '@/hooks/use-session';
import { useHasSynced } from '@/hooks/use-stored-data';
import { useSyncRefresh } from '@/hooks/use-sync-refresh';
import { useToday } from '@/hooks/use-today';
import { isolateText, useFormatters } from '@/i18n';
import { getFirstName } from '@/models/first-name';
import { fromWallTime, getWallDay } from '@/models/schedule';
import { getDayPeriod } from '@/models/today';
import { Button, EmptyState, ListScreen, Screen } from '@/ui/components';
import { DoseSheet } from '@/ui/history/dose-sheet';
import { FirstSyncState } from '@/ui/medications/first-sync-state';
import { ReminderBanner } from '@/ui/reminders/reminder-banner';

import { AsNeededSection } from './as-needed-section';
import { DaySummary } from './day-summary';
import { DoseGroupSection } from './dose-group-section';
import { RedAlertBanners } from './red-alert-banners';
import { WeekStrip } from './week-strip';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { displayName } = useUser();
  const hasSynced = useHasSynced();
  const actions = useDoseActions();
  const { now, hasMedications, week, selectedDay, selectDay, agenda, asNeededMedications } =
    useToday();
  const refreshProps = useSyncRefresh();
  const [selectedDoseId, setSelectedDoseId] = useState<string>();
  const selectedDose = week.flatMap(({ doses }) => doses).find(({ id }) => id === selectedDoseId);
  const isToday = selectedDay === getWallDay(now);
  const selectedDate = new Date(fromWallTime(selectedDay));
  const greeting = t(`today.greeting.${getDayPeriod(now)}`, {
    name: isolateText(getFirstName(displayName)),
  });

  if (!hasMedications) {
    return (
      <Screen overline={greeting} title={t('today.title')} {...refreshProps}>
        {hasSynced ? (
          <EmptyState
            illustration="today"
            title={t('today.emptyTitle')}
            message={t('today.emptyMessage')}
            action={{
              label: t('today.addMedication'),
              icon: 'add',
              onPress: () => router.push('/medication/new'),
            }}
          />
        ) : (
          <FirstSyncState />
        )}
      </Screen>
    );
  }

  return (
    <>
      <ListScreen
        hasSafetyNotice
        contentStyle={styles.content}
        overline={isToday ? greeting : formatDate(selectedDate, 'monthDay')}
        title={isToday ? t('today.title') : formatDate(selectedDate, 'weekday')}
        headerAction={
          !isToday && (
            <Button
              label={t('today.title')}
              aria-label={t('today.backToToday')}
              variant="secondary"
              size="small"
              onPress={() => selectDay(getWallDay(now))}
            />
          )
        }
        {...refreshProps}
        listHeader={
          <>
            <RedAlertBanners />
            <ReminderBanner />
            <DaySummary agenda={agenda} isToday={isToday} now={now} />
            <WeekStrip week={week} selectedDay={selectedDay} onSelectDay={selectDay} />
          </>
        }
        data={agenda.groups}
        keyExtractor={({ time }) => String(time)}
        renderItem={({ item }) => (
          <DoseGroupSection
            group={item}
            selectedDay={selectedDay}
            now={now}
            actions={actions}
            onSelectDose={setSelectedDoseId}
          />
        )}
        emptyContent={
          isToday && asNeededMedications.length === 0 ? (
            <EmptyState
              illustration="today"
              title={t('today.emptyDayTitle')}
              action={{
                label: t('today.openMedications'),
                onPress: () => router.navigate('/medications'),
              }}
            />
          ) : null
        }
        listFooter={
          isToday ? (
            <AsNeededSection items={asNeededMedications} now={now} actions={actions} />
          ) : null
        }
      />
      {selectedDose && (
        <DoseSheet
          hasMedicationLink
          dose={selectedDose}
          now={now}
          actions={actions}
          onClose={() => setSelectedDoseId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Leaves room for the undo toast below the last card's buttons.
  content: { paddingBottom: 72 },
});
