import { revalidateLogic, useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountActions } from '@/hooks/use-account-actions';
import { useUser } from '@/hooks/use-session';
import { nameChangeSchema } from '@/models/account-forms';
import { inputProps } from '@/ui/auth/input-props';
import { useToast } from '@/ui/components';
import { FormSheet, submitForm, useAppForm, useSubmitFailure } from '@/ui/forms';

/** Open while mounted. */
export function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { displayName, role } = useUser();
  const { changeName } = useAccountActions();
  const { failureBanner, runRequest, clearFailure } = useSubmitFailure({
    validationFailed: 'displayName',
  });
  const form = useAppForm({
    defaultValues: { displayName },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: nameChangeSchema },
    listeners: { onChange: clearFailure },
    onSubmit: ({ value, formApi }) =>
      runRequest(formApi, async () => {
        await changeName(nameChangeSchema.parse(value).displayName);
        onClose();
        showToast({ message: t('account.name.saved') });
      }),
  });
  const hasUnsavedChanges = useStore(form.store, (state) => !state.isDefaultValue);

  return (
    <FormSheet
      isVisible
      title={t('account.name.edit')}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      footer={
        <form.AppForm>
          {failureBanner}
          <form.SubmitButton label={t('common.save')} />
        </form.AppForm>
      }
    >
      <form.AppField name="displayName">
        {(field) => (
          <field.TextField
            {...inputProps.name}
            autoFocus
            label={t('auth.fields.name')}
            hint={t(`account.name.${role === 'patient' ? 'patientHint' : 'professionalHint'}`)}
            returnKeyType="done"
            onSubmitEditing={() => submitForm(form)}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
