import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuthActions } from '@/hooks/use-auth-actions';
import { parseSignUpValues } from '@/models/account-forms';
import {
  AccountTypeField,
  IdentityFields,
  LicenceFields,
  signUpFormOptions,
} from '@/ui/auth/sign-up-fields';
import { Screen } from '@/ui/components';
import { DiscardSheet, useAppForm, useDiscardGuard, useSubmitFailure } from '@/ui/forms';

export default function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const { signUp } = useAuthActions();
  const { failureBanner, runRequest, clearFailure } = useSubmitFailure({
    emailTaken: 'email',
    licenceTaken: 'licenceNo',
  });
  const form = useAppForm({
    ...signUpFormOptions,
    listeners: { onChange: clearFailure },
    onSubmit: ({ value, formApi }) => runRequest(formApi, () => signUp(parseSignUpValues(value))),
  });
  const accountType = useStore(form.store, ({ values }) => values.accountType);
  const hasTypedText = useStore(form.store, ({ values }) =>
    [values.licenceNo, values.displayName, values.email, values.password].some(Boolean),
  );
  const { discardSheetProps } = useDiscardGuard(hasTypedText);

  return (
    <Screen
      hasBackButton
      title={t('auth.signUp.title')}
      footer={
        <form.AppForm>
          {failureBanner}
          <form.SubmitButton label={t('auth.signUp.submit')} />
        </form.AppForm>
      }
    >
      <AccountTypeField form={form} />
      {accountType === 'professional' && <LicenceFields form={form} />}
      <IdentityFields form={form} />
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}
