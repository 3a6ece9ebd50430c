import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/hooks/use-session';
import { isolateText } from '@/i18n';
import type { ProfileEntry } from '@/models/records';
import { useServices } from '@/providers/services-provider';
import type { RecordFields } from '@/storage/record-store';
import { useToast } from '@/ui/components';

import { useEntryName } from './use-entry-name';

/** Each action rejects when the write to disk fails. */
export interface EntryActions {
  saveEntry: (fields: RecordFields<'profileEntries'>) => Promise<void>;
  /** Offers Undo in a toast. */
  deleteEntry: (entry: ProfileEntry) => Promise<void>;
}

export function useEntryActions(onBeforeSave: () => void): EntryActions {
  const { t } = useTranslation();
  const { records } = useSession();
  const { haptics } = useServices();
  const { showToast, hideToast } = useToast();
  const getEntryName = useEntryName();

  function restoreEntry(entry: ProfileEntry): void {
    // A deletion is permanent for its ID.
    records
      .saveRecord('profileEntries', { ...entry, id: randomUUID() })
      .catch(() =>
        showToast({ message: t('profile.error.notSaved'), onUndo: () => restoreEntry(entry) }),
      );
  }

  return {
    saveEntry: async (fields) => {
      onBeforeSave();
      // Undoing an earlier deletion could now duplicate this entry.
      hideToast();
      await records.saveRecord('profileEntries', fields);
      haptics.playFeedback('success');
    },
    deleteEntry: async (entry) => {
      await records.deleteRecord('profileEntries', entry.id);
      showToast({
        message: t('profile.deleted', { name: isolateText(getEntryName(entry)) }),
        onUndo: () => restoreEntry(entry),
      });
    },
  };
}
