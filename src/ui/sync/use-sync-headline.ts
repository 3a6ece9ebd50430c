import { useTranslation } from 'react-i18next';

import type { SyncSummary } from '@/hooks/use-sync-summary';
import type { SyncState } from '@/models/unsaved-edits';
import type { IconName } from '@/ui/components';

export const SYNC_STATE_ICONS: Record<SyncState, IconName> = {
  refused: 'cloud-offline-outline',
  offline: 'cloud-offline-outline',
  failed: 'cloud-offline-outline',
  syncing: 'cloud-upload-outline',
  synced: 'cloud-done-outline',
};

/** Returns the sync state in a few words, with the number of edits that it affects. */
export function useSyncHeadline({ state, refused, waiting }: SyncSummary): string {
  const { t } = useTranslation();

  if (state === 'refused') return t('sync.refusedCount', { count: refused.length });
  if (waiting.length > 0) return t('sync.waitingCount', { count: waiting.length });
  return t(`sync.state.${state}`);
}
