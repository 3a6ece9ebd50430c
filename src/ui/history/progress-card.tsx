import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DoseCounts } from '@/models/dose-days';
import { Card, IconTile, ProgressRing, Text } from '@/ui/components';
import { colors, spacing } from '@/ui/tokens';

const LISTED_STATES = ['taken', 'skipped', 'missed', 'snoozed', 'upcoming'] as const;

interface ProgressCardProps {
  title: string;
  counts: DoseCounts;
  /** Replaces the counts by state. */
  message?: string;
}

export function ProgressCard({ title, counts, message }: ProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const { taken, total } = counts;
  const detail =
    message ??
    LISTED_STATES.filter((state) => counts[state] > 0)
      .map((state) => t(`today.counts.${state}`, { number: counts[state] }))
      .join(' · ');

  return (
    <Card tone="brand" style={styles.card}>
      {total > 0 ? (
        <ProgressRing value={taken} total={total} label={t('today.progress', { taken, total })} />
      ) : (
        <IconTile name="calendar-clear-outline" />
      )}
      <View style={styles.text}>
        <Text variant="heading">{title}</Text>
        {!!detail && (
          <Text variant="caption" color={colors.textSecondary}>
            {detail}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 60 + 2 * spacing.lg },
  text: { flex: 1 },
});
