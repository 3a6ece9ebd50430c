import { useStore, type AnyFormApi } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Text, type ButtonProps } from '@/ui/components';
import { colors } from '@/ui/tokens';

import { useFormContext } from './form-contexts';

/** Submits `form` unless a submission is in progress. */
export function submitForm(form: Pick<AnyFormApi, 'state' | 'handleSubmit'>): void {
  if (form.state.isSubmitting) return;
  Keyboard.dismiss();
  void form.handleSubmit();
}

export function SubmitButton(props: Omit<ButtonProps, 'onPress' | 'isLoading'>): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext();
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const hasFieldErrors = useStore(
    form.store,
    (state) => state.submissionAttempts > 0 && !state.isFieldsValid,
  );

  return (
    <>
      {/* The invalid field can be scrolled out of view. */}
      {hasFieldErrors && (
        <Text variant="caption" weight="medium" color={colors.danger} align="center">
          {t('validation.checkFields')}
        </Text>
      )}
      <Button {...props} isLoading={isSubmitting} onPress={() => submitForm(form)} />
    </>
  );
}
