import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFailureCode } from '@/api/errors';
import { useFailureMessage } from '@/hooks/use-failure-message';
import type { PrescriptionDraft } from '@/hooks/use-prescription-draft';
import { useUser } from '@/hooks/use-session';
import { Button, FieldError, Text, useToast } from '@/ui/components';
import { colors, spacing } from '@/ui/tokens';

interface DraftFooterProps {
  draft: PrescriptionDraft;
  validationMessage: string | undefined;
  onFinalise: () => void;
}

export function DraftFooter({
  draft,
  validationMessage,
  onFinalise,
}: DraftFooterProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getFailureMessage = useFailureMessage();
  const isDoctor = useUser().role === 'doctor';

  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => void (await draft.saveDraft()),
    onSuccess: () => showToast({ message: t('prescriptions.saved') }),
    // The editor is gone by then, so only a toast can report it.
    onError: (failure) => {
      if (getFailureCode(failure) !== 'prescriptionFinal') return;
      showToast({ message: t('prescriptions.failure.prescriptionFinal') });
    },
    gcTime: 0,
  });

  return (
    <View style={styles.footer}>
      {error && (
        <FieldError message={t('prescriptions.notSaved', { cause: getFailureMessage(error) })} />
      )}
      {!!validationMessage && <FieldError message={validationMessage} />}
      {!isDoctor && (
        <Text variant="caption" color={colors.textSecondary} align="center">
          {t('prescriptions.doctorsOnly')}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          size="medium"
          variant={isDoctor ? 'secondary' : 'primary'}
          label={t('prescriptions.saveDraft')}
          isLoading={isPending}
          onPress={() => mutate()}
          style={styles.button}
        />
        {isDoctor && (
          <Button
            size="medium"
            label={t('prescriptions.finalise.action')}
            disabled={isPending}
            onPress={onFinalise}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: 120 },
});
