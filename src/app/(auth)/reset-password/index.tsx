import { revalidateLogic } from '@tanstack/react-form';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuthActions } from '@/hooks/use-auth-actions';
import { resetRequestSchema } from '@/models/account-forms';
import { inputProps } from '@/ui/auth/input-props';
import { LinkButton } from '@/ui/auth/link-button';
import { Screen, Text } from '@/ui/components';
import { submitForm, useAppForm, useSubmitFailure } from '@/ui/forms';
import { colors } from '@/ui/tokens';

export default function ResetRequestScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { email: initialEmail = '' } = useLocalSearchParams<{ email?: string }>();
  const { requestResetCode } = useAuthActions();
  const { failureBanner, runRequest, clearFailure } = useSubmitFailure({
    validationFailed: 'email',
  });
  const form = useAppForm({
    defaultValues: { email: initialEmail },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: resetRequestSchema },
    listeners: { onChange: clearFailure },
    onSubmit: ({ value, formApi }) =>
      runRequest(formApi, async () => {
        const { email } = resetRequestSchema.parse(value);
        await requestResetCode(email);
        openConfirmation(email);
      }),
  });

  function openConfirmation(email: string): void {
    router.push({ pathname: '/reset-password/confirm', params: { email } });
  }

  // A new request invalidates the previous code, and the app can close while its user reads mail.
  function enterExistingCode(): void {
    const { data } = resetRequestSchema.safeParse(form.state.values);
    if (data) openConfirmation(data.email);
    else submitForm(form);
  }

  return (
    <Screen
      hasBackButton
      title={t('auth.reset.title')}
      footer={
        <form.AppForm>
          {failureBanner}
          <form.SubmitButton label={t('auth.reset.sendCode')} />
        </form.AppForm>
      }
    >
      <Text color={colors.textSecondary}>{t('auth.reset.description')}</Text>
      <form.AppField name="email">
        {(field) => (
          <field.TextField
            {...inputProps.email}
            label={t('auth.fields.email')}
            returnKeyType="send"
            onSubmitEditing={() => submitForm(form)}
          />
        )}
      </form.AppField>
      <LinkButton label={t('auth.reset.enterExistingCode')} onPress={enterExistingCode} />
    </Screen>
  );
}
