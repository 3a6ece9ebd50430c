import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncSummary } from '@/hooks/use-sync-summary';
import { ListRow, Text } from '@/ui/components';
import { colors } from '@/ui/tokens';

import { SYNC_STATE_ICONS, useSyncHeadline } from './use-sync-headline';

export function SyncStatusRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const summary = useSyncSummary();
  const headline = useSyncHeadline(summary);
  const hasRefusedEdits = summary.state === 'refused';
  const waitingCount = summary.waiting.length;
  const waitingText =
    waitingCount > 0 ? t('sync.waitingCount', { count: waitingCount }) : undefined;

  return (
    <ListRow
      icon={SYNC_STATE_ICONS[summary.state]}
      title={t('sync.title')}
      subtitle={hasRefusedEdits ? waitingText : headline}
      onPress={() => router.push('/sync-status')}
    >
      {hasRefusedEdits && (
        <Text variant="caption" weight="semibold" color={colors.danger}>
          {headline}
        </Text>
      )}
    </ListRow>
  );
}
