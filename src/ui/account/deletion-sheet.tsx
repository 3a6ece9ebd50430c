import { revalidateLogic } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountActions } from '@/hooks/use-account-actions';
import { useUser } from '@/hooks/use-session';
import { accountDeletionSchema } from '@/models/account-forms';
import { inputProps } from '@/ui/auth/input-props';
import { Sheet } from '@/ui/components';
import { useAppForm, useSubmitFailure } from '@/ui/forms';

/** Open while mounted. The return key does not submit, because deletion cannot be undone. */
export function DeletionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { email } = useUser();
  const { deleteAccount } = useAccountActions();
  const { failureBanner, runRequest, clearFailure } = useSubmitFailure({
    incorrectPassword: 'password',
  });
  const form = useAppForm({
    defaultValues: { password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: accountDeletionSchema },
    listeners: { onChange: clearFailure },
    onSubmit: ({ value, formApi }) => runRequest(formApi, () => deleteAccount(value)),
  });

  return (
    <Sheet
      isVisible
      title={t('account.deletion.confirmTitle')}
      subtitle={email}
      onClose={onClose}
      footer={
        <form.AppForm>
          {failureBanner}
          <form.SubmitButton variant="danger" label={t('account.deletion.submit')} />
        </form.AppForm>
      }
    >
      <form.AppField name="password">
        {(field) => (
          <field.TextField
            {...inputProps.currentPassword}
            autoFocus
            label={t('auth.fields.password')}
            hint={t('account.deletion.passwordHint')}
            returnKeyType="done"
          />
        )}
      </form.AppField>
    </Sheet>
  );
}
