import { formOptions, revalidateLogic } from '@tanstack/react-form';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { PROFESSIONS, signUpSchema, type SignUpValues } from '@/models/account-forms';
import { OptionRow, SegmentedControl } from '@/ui/components';
import { submitForm, withForm } from '@/ui/forms';
import { spacing } from '@/ui/tokens';

import { inputProps, nextKeyProps } from './input-props';

const ACCOUNT_TYPES = [
  { value: 'patient', icon: 'person-outline' },
  { value: 'professional', icon: 'medkit-outline' },
] as const;

export const signUpFormOptions = formOptions({
  defaultValues: {
    accountType: 'patient',
    profession: null,
    licenceNo: '',
    displayName: '',
    email: '',
    password: '',
  } as SignUpValues,
  validationLogic: revalidateLogic(),
  validators: { onDynamic: signUpSchema },
});

export const AccountTypeField = withForm({
  ...signUpFormOptions,
  render: function AccountTypeField({ form }) {
    const { t } = useTranslation();

    return (
      <form.AppField name="accountType">
        {(field) => (
          <View role="radiogroup" aria-label={t('auth.signUp.accountType')} style={styles.options}>
            {ACCOUNT_TYPES.map(({ value, icon }) => (
              <OptionRow
                key={value}
                icon={icon}
                title={t(`auth.signUp.${value}`)}
                subtitle={t(`auth.signUp.${value}Description`)}
                isSelected={field.state.value === value}
                onPress={() => field.handleChange(value)}
              />
            ))}
          </View>
        )}
      </form.AppField>
    );
  },
});

export const LicenceFields = withForm({
  ...signUpFormOptions,
  render: function LicenceFields({ form }) {
    const { t } = useTranslation();
    const options = PROFESSIONS.map((value) => ({ value, label: t(`account.role.${value}`) }));

    return (
      <>
        <form.AppField name="profession">
          {(field) => (
            <field.Frame label={t('auth.fields.profession')}>
              <SegmentedControl
                label={t('auth.fields.profession')}
                options={options}
                value={field.state.value}
                onChange={field.handleChange}
              />
            </field.Frame>
          )}
        </form.AppField>
        <form.AppField name="licenceNo">
          {(field) => (
            <field.TextField
              {...inputProps.licenceNo}
              label={t('auth.fields.licenceNo')}
              hint={t('auth.fields.licenceHint')}
            />
          )}
        </form.AppField>
      </>
    );
  },
});

export const IdentityFields = withForm({
  ...signUpFormOptions,
  render: function IdentityFields({ form }) {
    const { t } = useTranslation();
    const emailRef = useRef<TextInput>(null);
    const passwordRef = useRef<TextInput>(null);

    return (
      <>
        <form.AppField name="displayName">
          {(field) => (
            <field.TextField
              {...inputProps.name}
              {...nextKeyProps}
              label={t('auth.fields.name')}
              onSubmitEditing={() => emailRef.current?.focus()}
            />
          )}
        </form.AppField>
        <form.AppField name="email">
          {(field) => (
            <field.TextField
              {...inputProps.email}
              {...nextKeyProps}
              ref={emailRef}
              label={t('auth.fields.email')}
              onSubmitEditing={() => passwordRef.current?.focus()}
            />
          )}
        </form.AppField>
        <form.AppField name="password">
          {(field) => (
            <field.TextField
              {...inputProps.newPassword}
              ref={passwordRef}
              label={t('auth.fields.password')}
              hint={t('auth.fields.passwordHint')}
              returnKeyType="go"
              onSubmitEditing={() => submitForm(form)}
            />
          )}
        </form.AppField>
      </>
    );
  },
});

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
