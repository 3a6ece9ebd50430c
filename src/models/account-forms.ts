import { z } from 'zod';

import { normalizeDigits } from './digits';

export const PROFESSIONS = ['doctor', 'pharmacist'] as const;
export type Profession = (typeof PROFESSIONS)[number];

/** Arabic keyboards and pasted text add these invisible characters around Latin text. */
const DIRECTION_MARK_PATTERN = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

function normalizeIdentifier(text: string): string {
  return normalizeDigits(text).replace(DIRECTION_MARK_PATTERN, '').trim();
}

const emailSchema = z
  .string()
  .transform((text) => normalizeIdentifier(text).toLowerCase())
  .pipe(z.string().min(1, 'auth.validation.emailRequired'))
  .pipe(z.email('auth.validation.emailInvalid').max(254, 'auth.validation.emailInvalid'));

// A password is sent exactly as typed, because any character can be part of it.
const passwordSchema = z
  .string()
  .min(1, 'auth.validation.passwordRequired')
  .max(128, 'auth.validation.passwordTooLong');

const newPasswordSchema = z
  .string()
  .min(8, 'auth.validation.passwordTooShort')
  .max(128, 'auth.validation.passwordTooLong');

const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'auth.validation.nameRequired')
  .max(120, 'auth.validation.nameTooLong');

const resetCodeSchema = z
  .string()
  .transform((text) => normalizeIdentifier(text).replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'auth.validation.codeInvalid'));

const licenceNoSchema = z
  .string()
  .transform(normalizeIdentifier)
  .pipe(
    z
      .string()
      .regex(/[a-z\dء-ي]/i, 'auth.validation.licenceRequired')
      .max(40, 'auth.validation.licenceTooLong'),
  );

const identitySchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const signUpSchema = z.discriminatedUnion('accountType', [
  identitySchema.extend({
    accountType: z.literal('patient'),
    profession: z.enum(PROFESSIONS).nullable(),
    licenceNo: z.string(),
  }),
  identitySchema.extend({
    accountType: z.literal('professional'),
    profession: z
      .enum(PROFESSIONS)
      .nullable()
      .pipe(z.enum(PROFESSIONS, 'auth.validation.professionRequired')),
    licenceNo: licenceNoSchema,
  }),
]);

export type SignUpValues = z.input<typeof signUpSchema>;

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetConfirmationSchema = z.object({
  code: resetCodeSchema,
  newPassword: newPasswordSchema,
});

export const nameChangeSchema = z.object({ displayName: displayNameSchema });

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export const accountDeletionSchema = z.object({ password: passwordSchema });

export type SignUpDetails = z.output<typeof identitySchema> &
  ({ role: 'patient' } | { role: Profession; licenceNo: string });

/** Omits a profession and licence number that remain in the form after a switch to patient. */
export function parseSignUpValues(values: SignUpValues): SignUpDetails {
  const { accountType, profession, licenceNo, ...identity } = signUpSchema.parse(values);
  return accountType === 'patient'
    ? { ...identity, role: 'patient' }
    : { ...identity, role: profession, licenceNo };
}
