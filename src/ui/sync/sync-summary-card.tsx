import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SyncSummary } from '@/hooks/use-sync-summary';
import { useFormatters } from '@/i18n';
import { Card, Icon, Text } from '@/ui/components';
import { colors, radii, spacing } from '@/ui/tokens';

import { SYNC_STATE_ICONS, useSyncHeadline } from './use-sync-headline';

export function SyncSummaryCard({ summary }: { summary: SyncSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const headline = useSyncHeadline(summary);
  const { state, lastSyncedAt, failureCode } = summary;

  return (
    <Card tone="brand">
      <View style={styles.header}>
        <View style={styles.icon}>
          <Icon name={SYNC_STATE_ICONS[state]} size={26} color={colors.brand} />
        </View>
        <View style={styles.titles}>
          <Text variant="subheading">{headline}</Text>
          <Text variant="caption" color={colors.textSecondary}>
            {lastSyncedAt === undefined
              ? t('sync.neverSynced')
              : t('sync.lastSynced', { time: formatDateTime(new Date(lastSyncedAt)) })}
          </Text>
        </View>
      </View>
      <Text>{t(`sync.explanation.${state}`)}</Text>
      {failureCode && state !== 'offline' && (
        <Text role="alert" variant="caption" weight="medium" color={colors.danger}>
          {t(`errors.${failureCode}`)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  titles: { flex: 1 },
});
