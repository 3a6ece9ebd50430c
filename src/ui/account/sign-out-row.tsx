import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession, useUser } from '@/hooks/use-session';
import { useSyncSummary } from '@/hooks/use-sync-summary';
import { useSessionContext } from '@/providers/session-provider';
import { ConfirmationSheet, ListRow } from '@/ui/components';

/** Sends the waiting edits, then asks: signing out erases whatever the server has not stored. */
export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { manager } = useSessionContext();
  const { sync } = useSession();
  const { role } = useUser();
  const { waiting, unsavedCount } = useSyncSummary();
  const [isConfirming, setIsConfirming] = useState(false);
  const finalSync = useMutation({ mutationFn: () => sync.requestSync('edits') });
  const isSaving = finalSync.isPending && waiting.length > 0;

  function requestSignOut(): void {
    if (waiting.length > 0) finalSync.mutate();
    setIsConfirming(true);
  }

  const question =
    unsavedCount > 0 && !isSaving
      ? {
          isDestructive: true,
          title: t('account.signOut.unsavedTitle', { count: unsavedCount }),
          message: t('account.signOut.unsavedMessage'),
          confirmLabel: t('account.signOut.discard'),
        }
      : {
          title: t('account.signOut.title'),
          message: t(`account.signOut.${role === 'patient' ? 'patientMessage' : 'message'}`),
          confirmLabel: t(isSaving ? 'account.signOut.saving' : 'account.signOut.action'),
        };

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('account.signOut.action')}
        trailing={null}
        onPress={requestSignOut}
      />
      <ConfirmationSheet
        {...question}
        isVisible={isConfirming}
        isLoading={isSaving}
        cancelLabel={t('account.signOut.stay')}
        onConfirm={() => void manager.endSession()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
