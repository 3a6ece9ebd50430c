import { revalidateLogic } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuthActions } from '@/hooks/use-auth-actions';
import { useFailureMessage } from '@/hooks/use-failure-message';
import { isolateText } from '@/i18n';
import { resetConfirmationSchema } from '@/models/account-forms';
import { inputProps } from '@/ui/auth/input-props';
import { LinkButton } from '@/ui/auth/link-button';
import { FieldError, Screen, Text, useToast } from '@/ui/components';
import { submitForm, useAppForm, useSubmitFailure } from '@/ui/forms';
import { colors } from '@/ui/tokens';

export default function ResetConfirmationScreen(): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getFailureMessage = useFailureMessage();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { requestResetCode, resetPassword } = useAuthActions();
  const { failureBanner, runRequest, clearFailure } = useSubmitFailure({
    invalidResetCode: 'code',
  });
  const form = useAppForm({
    defaultValues: { code: '', newPassword: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: resetConfirmationSchema },
    listeners: { onChange: clearFailure },
    onSubmit: ({ value, formApi }) =>
      runRequest(formApi, async () => {
        await resetPassword({ email, ...resetConfirmationSchema.parse(value) });
        showToast({ message: t('account.password.changed') });
      }),
  });
  const codeRequest = useMutation({
    mutationFn: () => requestResetCode(email),
    onSuccess: () => {
      form.resetField('code');
      showToast({ message: t('auth.reset.codeSent') });
    },
  });

  return (
    <Screen
      hasBackButton
      title={t('auth.reset.confirmTitle')}
      footer={
        <form.AppForm>
          {failureBanner}
          <form.SubmitButton label={t('auth.reset.submit')} />
        </form.AppForm>
      }
    >
      <Text color={colors.textSecondary}>
        {t('auth.reset.confirmDescription', { email: isolateText(email) })}
      </Text>
      <form.AppField name="code">
        {(field) => <field.TextField {...inputProps.resetCode} label={t('auth.fields.code')} />}
      </form.AppField>
      <form.AppField name="newPassword">
        {(field) => (
          <field.TextField
            {...inputProps.newPassword}
            label={t('auth.fields.newPassword')}
            hint={t('auth.fields.passwordHint')}
            returnKeyType="go"
            onSubmitEditing={() => submitForm(form)}
          />
        )}
      </form.AppField>
      <LinkButton
        label={t('auth.reset.resendCode')}
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate()}
      />
      {codeRequest.isError && <FieldError message={getFailureMessage(codeRequest.error)} />}
    </Screen>
  );
}
