import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentTime } from '@/hooks/use-current-time';
import { useDoseActions } from '@/hooks/use-dose-actions';
import { useOlderDoses, useRecentDoses } from '@/hooks/use-dose-history';
import { useFailureMessage } from '@/hooks/use-failure-message';
import { useFormatters } from '@/i18n';
import { groupDosesByDay, type DoseDay } from '@/models/dose-days';
import { getMedicationName, type Medication } from '@/models/records';
import { fromWallTime } from '@/models/schedule';
import {
  Banner,
  Button,
  EmptyState,
  ListScreen,
  RowGroup,
  SectionHeading,
  SkeletonList,
} from '@/ui/components';
import { spacing } from '@/ui/tokens';

import { DoseRow } from './dose-row';
import { DoseSheet } from './dose-sheet';
import { HistorySummary } from './history-summary';

export function HistoryList({ medication }: { medication: Medication }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const getFailureMessage = useFailureMessage();
  const now = useCurrentTime();
  const actions = useDoseActions();
  const recentDoses = useRecentDoses(medication, now);
  const older = useOlderDoses(medication, now);
  const days = useMemo(
    () => groupDosesByDay([...recentDoses, ...older.doses]),
    [recentDoses, older.doses],
  );
  const [selectedId, setSelectedId] = useState<string>();
  const selectedDose = recentDoses.find(({ id }) => id === selectedId);

  function renderDay({ wallDay, doses }: DoseDay): ReactElement {
    const date = new Date(fromWallTime(wallDay));
    const isThisYear = date.getFullYear() === new Date(now).getFullYear();
    return (
      <View style={styles.day}>
        <SectionHeading tone="brand" title={formatDate(date, isThisYear ? 'full' : 'medium')} />
        <RowGroup>
          {doses.map((dose) => (
            <DoseRow
              key={dose.id}
              dose={dose}
              title={formatTime(new Date(dose.time))}
              now={now}
              // A correction is stored on the device, which keeps only the recent logs.
              onPress={recentDoses.includes(dose) ? () => setSelectedId(dose.id) : undefined}
            />
          ))}
        </RowGroup>
      </View>
    );
  }

  function renderFooter(): ReactElement | null {
    if (older.isLoading) return <SkeletonList rowCount={2} />;
    if (older.error) {
      return (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('history.olderFailed')}
          message={getFailureMessage(older.error)}
          action={{ label: t('common.retry'), onPress: older.loadMore }}
        />
      );
    }
    if (older.hasMore) {
      return (
        <Button
          label={t('history.showOlder')}
          variant="secondary"
          size="medium"
          onPress={older.loadMore}
        />
      );
    }
    return null;
  }

  const footer = renderFooter();
  const emptyState = (
    <EmptyState
      illustration="today"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
    />
  );

  return (
    <>
      <ListScreen
        hasBackButton
        title={t('history.title')}
        subtitle={getMedicationName(medication)}
        listHeader={<HistorySummary doses={recentDoses} now={now} />}
        data={days}
        keyExtractor={({ wallDay }) => String(wallDay)}
        renderItem={({ item }) => renderDay(item)}
        listFooter={footer}
        emptyContent={footer ? null : emptyState}
      />
      {selectedDose && (
        <DoseSheet
          dose={selectedDose}
          now={now}
          actions={actions}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.sm },
});
