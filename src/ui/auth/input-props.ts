import type { TextFieldProps } from '@/ui/components';

/** The keyboard and autofill hints of each kind of account field. */
export const inputProps = {
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  // iOS offers to save a password only when the field beside it is a "username".
  email: { keyboardType: 'email-address', autoComplete: 'email', textContentType: 'username' },
  currentPassword: { isPassword: true, autoComplete: 'current-password' },
  newPassword: { isPassword: true, autoComplete: 'new-password', passwordRules: 'minlength: 8;' },
  licenceNo: { isIdentifier: true, autoComplete: 'off', autoCapitalize: 'characters' },
  resetCode: { isIdentifier: true, keyboardType: 'number-pad', autoComplete: 'one-time-code' },
} satisfies Record<string, Partial<TextFieldProps>>;

/** Keeps the keyboard open while the return key moves the focus. */
export const nextKeyProps = { returnKeyType: 'next', submitBehavior: 'submit' } as const;
