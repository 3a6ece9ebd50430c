import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportItem } from '@/hooks/use-reports';
import { useIsOnline, useSyncStatus } from '@/hooks/use-stored-data';
import { isolateText } from '@/i18n';
import { Card, IconTile, Text } from '@/ui/components';
import { useAnnouncement } from '@/ui/components/feedback/use-announcement';
import { colors, radii, spacing } from '@/ui/tokens';

const PHASE_ICONS = {
  sending: 'paper-plane-outline',
  queued: 'time-outline',
  submitted: 'checkmark-done',
  refused: 'close-circle-outline',
} as const;

/** The report's delivery state, and its reference once submitted. */
export function ReportStatus({ report, state, refusedEntry }: ReportItem): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { failureCode } = useSyncStatus();
  const phase = state === 'queued' && isOnline && !failureCode ? 'sending' : state;
  const title = t(`reports.status.${phase}.title`);
  useAnnouncement(title);

  function getMessage(): string {
    const code = refusedEntry?.failureCode;
    if (!code) return t(`reports.status.${phase}.message`);
    // The common text advises a deletion, and a submitted report cannot be deleted.
    const cause = code === 'limitExceeded' ? t('reports.limitExceeded') : t(`errors.${code}`);
    return `${cause} ${t('reports.status.refused.message')}`;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile name={PHASE_ICONS[phase]} size={44} tone={refusedEntry ? 'danger' : 'brand'} />
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      {!!report.reference && (
        <View accessible style={styles.reference}>
          <Text variant="caption" color={colors.textSecondary} align="center">
            {t('reports.field.reference')}
          </Text>
          <Text selectable variant="heading" color={colors.brand} align="center">
            {isolateText(report.reference)}
          </Text>
        </View>
      )}
      <Text color={colors.textSecondary}>{getMessage()}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  reference: {
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.brandBackground,
  },
});
