import { revalidateLogic, useStore } from '@tanstack/react-form';
import { useRouter } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useAccountActions } from '@/hooks/use-account-actions';
import { passwordChangeSchema } from '@/models/account-forms';
import { inputProps, nextKeyProps } from '@/ui/auth/input-props';
import { Screen, Text, useToast } from '@/ui/components';
import {
  DiscardSheet,
  submitForm,
  useAppForm,
  useDiscardGuard,
  useSubmitFailure,
} from '@/ui/forms';
import { colors } from '@/ui/tokens';

export default function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { showToast } = useToast();
  const newPasswordRef = useRef<TextInput>(null);
  const { changePassword } = useAccountActions();
  const { failureBanner, runRequest, clearFailure } = useSubmitFailure({
    incorrectPassword: 'currentPassword',
  });
  const form = useAppForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: passwordChangeSchema },
    listeners: { onChange: clearFailure },
    onSubmit: ({ value, formApi }) =>
      runRequest(formApi, async () => {
        await changePassword(value);
        allowLeaving();
        router.dismissTo('/account');
        showToast({ message: t('account.password.changed') });
      }),
  });
  const { discardSheetProps, allowLeaving } = useDiscardGuard(
    useStore(form.store, (state) => !state.isDefaultValue),
  );

  return (
    <Screen
      hasBackButton
      title={t('account.password.title')}
      footer={
        <form.AppForm>
          {failureBanner}
          <form.SubmitButton label={t('account.password.submit')} />
        </form.AppForm>
      }
    >
      <Text color={colors.textSecondary}>{t('account.password.description')}</Text>
      <form.AppField name="currentPassword">
        {(field) => (
          <field.TextField
            {...inputProps.currentPassword}
            {...nextKeyProps}
            label={t('auth.fields.currentPassword')}
            onSubmitEditing={() => newPasswordRef.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="newPassword">
        {(field) => (
          <field.TextField
            {...inputProps.newPassword}
            ref={newPasswordRef}
            label={t('auth.fields.newPassword')}
            hint={t('auth.fields.passwordHint')}
            returnKeyType="done"
            onSubmitEditing={() => submitForm(form)}
          />
        )}
      </form.AppField>
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}
