import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GrantResponse } from '@/api/generated';
import { useFailureMessage } from '@/hooks/use-failure-message';
import { useSaveGrant } from '@/hooks/use-grants';
import { isolateText } from '@/i18n';
import { useServices } from '@/providers/services-provider';
import { Banner, Button, ConfirmationSheet } from '@/ui/components';

interface RevokeButtonProps {
  grant: GrantResponse;
  /** Called only after the server has confirmed the revocation. */
  onRevoked: () => void;
}

export function RevokeButton({ grant, onRevoked }: RevokeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const getFailureMessage = useFailureMessage();
  const saveGrant = useSaveGrant(grant.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const { professionalId, professional, sections } = grant;

  function revokeGrant(): void {
    // The callbacks of `mutate` would not run: the revoked grant unmounts this button.
    saveGrant
      .mutateAsync({ professionalId, sections, status: 'revoked' })
      .then(onRevoked, () => haptics.playFeedback('warning'));
  }

  function cancelRevocation(): void {
    // The sheet stays until the request ends, so that a failure cannot go unseen.
    if (saveGrant.isPending) return;
    saveGrant.reset();
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        size="small"
        variant="dangerMuted"
        label={t('sharing.revoke.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        isLoading={saveGrant.isPending}
        title={t('sharing.revoke.title')}
        message={t('sharing.revoke.message', { name: isolateText(professional.displayName) })}
        confirmLabel={t('sharing.revoke.action')}
        onConfirm={revokeGrant}
        onCancel={cancelRevocation}
      >
        {saveGrant.isError && (
          <Banner
            tone="error"
            title={t('sharing.revoke.failure')}
            message={getFailureMessage(saveGrant.error)}
          />
        )}
      </ConfirmationSheet>
    </>
  );
}
