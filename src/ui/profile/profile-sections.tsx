import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfileKind } from '@/api/generated';
import { useNewRedFindings } from '@/hooks/use-new-red-findings';
import { useProfileSetup } from '@/hooks/use-profile-setup';
import { useQueue, useRecords } from '@/hooks/use-stored-data';
import { PROFILE_KINDS } from '@/models/profile/sections';
import { Banner } from '@/ui/components';

import { EntrySheet } from './entry-sheet';
import { RedFindingsSheet } from './red-findings-sheet';
import { SectionCard } from './section-card';
import { SetupCard } from './setup-card';
import { useEntryActions } from './use-entry-actions';

/** The loaded profile and its sheets. The route parameter `entryId` selects the entry to edit. */
export function ProfileSections(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isFocused = useIsFocused();
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  const entries = useRecords('profileEntries');
  const { isSetupOpen, finishSetup } = useProfileSetup();
  const { findings, captureBaseline, dismissFindings } = useNewRedFindings();
  const actions = useEntryActions(captureBaseline);
  const [addedKind, setAddedKind] = useState<ProfileKind | null>(null);
  const editedEntry = entries.find(({ id }) => id === entryId);
  const hasRefusedEdit = useQueue().some(
    ({ collection, failureCode }) => collection === 'profileEntries' && failureCode,
  );

  function renderSheet(): ReactElement {
    if (addedKind) {
      return <EntrySheet kind={addedKind} actions={actions} onClose={() => setAddedKind(null)} />;
    }
    if (!editedEntry) return <RedFindingsSheet findings={findings} onClose={dismissFindings} />;
    return (
      <EntrySheet
        key={editedEntry.id}
        kind={editedEntry.kind}
        entry={editedEntry}
        actions={actions}
        onClose={() => router.setParams({ entryId: undefined })}
      />
    );
  }

  return (
    <>
      {hasRefusedEdit && (
        <Banner
          tone="error"
          message={t('profile.error.refused')}
          action={{ label: t('profile.error.review'), onPress: () => router.push('/sync-status') }}
        />
      )}
      {isSetupOpen && <SetupCard actions={actions} onAdd={setAddedKind} onFinish={finishSetup} />}
      {PROFILE_KINDS.map((kind) => (
        <SectionCard
          key={kind}
          kind={kind}
          entries={entries.filter((entry) => entry.kind === kind)}
          onAdd={() => setAddedKind(kind)}
          onOpenEntry={(id) => router.setParams({ entryId: id })}
        />
      ))}
      {/* A tab stays mounted, and its sheet would cover whichever screen is in front. */}
      {isFocused && renderSheet()}
    </>
  );
}
