import { isToday } from 'date-fns/isToday';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAssessments, type Assessments } from '@/hooks/use-assessments';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useHasSynced, useRecords } from '@/hooks/use-stored-data';
import { useSyncRefresh } from '@/hooks/use-sync-refresh';
import { useFormatters } from '@/i18n';
import { toDateString } from '@/models/date-strings';
import { countStates, createListItem, sortListItems } from '@/models/medication-list';
import { Button, EmptyState, ListScreen, SectionHeading } from '@/ui/components';
import { StaleBanner } from '@/ui/findings/stale-result';
import { spacing } from '@/ui/tokens';

import { FirstSyncState } from './first-sync-state';
import { MedicationCard } from './medication-card';
import { StateCounts } from './state-counts';

function useCheckedAtText({ result, staleReason }: Assessments): string | undefined {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  if (staleReason === 'checking') return t('findings.stale.checking.title');
  if (!result) return undefined;

  const { assessedAt } = result;
  return isToday(assessedAt)
    ? t('medications.list.checkedToday', { time: formatTime(assessedAt) })
    : t('medications.list.checkedOn', { date: formatDate(assessedAt) });
}

export function MedicationListScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const hasSynced = useHasSynced();
  const medications = useRecords('medications');
  const assessments = useAssessments();
  const checkedAtText = useCheckedAtText(assessments);
  const refreshProps = useSyncRefresh();

  const today = toDateString(new Date(useCurrentTime()));
  const items = sortListItems(medications.map((item) => createListItem(item, assessments, today)));
  const counts = countStates(items);
  const firstStoppedItem = items.find(({ isStopped }) => isStopped);
  const hasItems = items.length > 0;
  const { staleReason } = assessments;
  const addAction = {
    label: t('common.add'),
    icon: 'add',
    onPress: () => router.push('/medication/new'),
  } as const;

  return (
    <ListScreen
      hasSafetyNotice
      title={t('medications.list.title')}
      subtitle={hasItems ? checkedAtText : undefined}
      headerAction={(hasItems || !hasSynced) && <Button {...addAction} size="small" />}
      {...refreshProps}
      data={items}
      keyExtractor={({ medication }) => medication.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {item === firstStoppedItem && <SectionHeading title={t('medications.list.stopped')} />}
          <MedicationCard {...item} />
        </View>
      )}
      listHeader={
        counts.length > 0 && (
          <>
            {staleReason && staleReason !== 'checking' && <StaleBanner reason={staleReason} />}
            <StateCounts counts={counts} />
          </>
        )
      }
      emptyContent={
        hasSynced ? (
          <EmptyState
            illustration="medications"
            title={t('medications.list.emptyTitle')}
            message={t('medications.list.emptyMessage')}
            action={addAction}
          />
        ) : (
          <FirstSyncState />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md },
});
