import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFailureMessage } from '@/hooks/use-failure-message';
import { Banner, ConfirmationSheet, IconButton } from '@/ui/components';

interface DeleteDraftButtonProps {
  deleteDraft: () => Promise<void>;
  onDeleted: () => void;
}

export function DeleteDraftButton({
  deleteDraft,
  onDeleted,
}: DeleteDraftButtonProps): ReactElement {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({ mutationFn: deleteDraft, gcTime: 0 });

  function openSheet(): void {
    reset();
    setIsConfirming(true);
  }

  function handleSuccess(): void {
    setIsConfirming(false);
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('prescriptions.delete.action')}
        onPress={openSheet}
      />
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        isLoading={isPending}
        title={t('prescriptions.delete.title')}
        message={t('prescriptions.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={() => mutate(undefined, { onSuccess: handleSuccess })}
        onCancel={() => setIsConfirming(false)}
      >
        {error && <Banner tone="error" message={getFailureMessage(error)} />}
      </ConfirmationSheet>
    </>
  );
}
