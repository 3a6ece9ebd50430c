import { revalidateLogic } from '@tanstack/react-form';
import { useRouter } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useAuthActions } from '@/hooks/use-auth-actions';
import { signInSchema } from '@/models/account-forms';
import { inputProps, nextKeyProps } from '@/ui/auth/input-props';
import { LinkButton } from '@/ui/auth/link-button';
import { Screen, Text } from '@/ui/components';
import { submitForm, useAppForm, useSubmitFailure } from '@/ui/forms';
import { colors } from '@/ui/tokens';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const passwordRef = useRef<TextInput>(null);
  const { signIn } = useAuthActions();
  // `invalidCredentials` has no field: the server does not say which of the two is wrong.
  const { failureBanner, runRequest, clearFailure } = useSubmitFailure({
    validationFailed: 'email',
  });
  const form = useAppForm({
    defaultValues: { email: '', password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: signInSchema },
    listeners: { onChange: clearFailure },
    onSubmit: ({ value, formApi }) => runRequest(formApi, () => signIn(signInSchema.parse(value))),
  });

  function openPasswordReset(): void {
    router.push({ pathname: '/reset-password', params: { email: form.getFieldValue('email') } });
  }

  return (
    <Screen
      hasBackButton
      title={t('auth.signIn.title')}
      footer={
        <form.AppForm>
          {failureBanner}
          <form.SubmitButton label={t('auth.signIn.submit')} />
        </form.AppForm>
      }
    >
      <Text color={colors.textSecondary}>{t('auth.signIn.description')}</Text>
      <form.AppField name="email">
        {(field) => (
          <field.TextField
            {...inputProps.email}
            {...nextKeyProps}
            label={t('auth.fields.email')}
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="password">
        {(field) => (
          <field.TextField
            {...inputProps.currentPassword}
            ref={passwordRef}
            label={t('auth.fields.password')}
            returnKeyType="go"
            onSubmitEditing={() => submitForm(form)}
          />
        )}
      </form.AppField>
      <LinkButton label={t('auth.signIn.forgotPassword')} onPress={openPasswordReset} />
    </Screen>
  );
}
