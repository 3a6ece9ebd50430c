import {
  parseSignUpValues,
  resetConfirmationSchema,
  signInSchema,
  signUpSchema,
  type SignUpValues,
} from '@/models/account-forms';

const PROFESSIONAL_VALUES: SignUpValues = {
  accountType: 'professional',
  profession: 'doctor',
  licenceNo: ' MD-١٠٤٢١ ',
  displayName: ' Sara ',
  email: 'sara@example.com',
  password: 'long enough',
};

test.each([' Sara7@Example.com ', '\u200fsara7@example.com\u200e', 'sara٧@example.com\u00a0'])(
  'the email %j is normalized',
  (email) => {
    expect(signInSchema.parse({ email, password: 'x' }).email).toBe('sara7@example.com');
  },
);

test('a password keeps its spaces and Arabic digits', () => {
  expect(signInSchema.parse({ email: 'a@example.com', password: ' ١٢٣ ' }).password).toBe(' ١٢٣ ');
});

test.each(['012345', ' 012 345\n', '٠١٢٣٤٥', '012-345'])('the code %j is normalized', (code) => {
  expect(resetConfirmationSchema.parse({ code, newPassword: 'long enough' }).code).toBe('012345');
});

test("a professional's role is the profession", () => {
  expect(parseSignUpValues(PROFESSIONAL_VALUES)).toMatchObject({
    role: 'doctor',
    licenceNo: 'MD-10421',
    displayName: 'Sara',
  });
});

test('a patient sends no licence number that was typed earlier', () => {
  const details = parseSignUpValues({ ...PROFESSIONAL_VALUES, accountType: 'patient' });

  expect(details).not.toHaveProperty('licenceNo');
});

test.each([
  ['displayName', ' ', 'nameRequired'],
  ['displayName', 'a'.repeat(121), 'nameTooLong'],
  ['email', ' ', 'emailRequired'],
  ['email', 'sara@example', 'emailInvalid'],
  ['password', '1234567', 'passwordTooShort'],
  ['password', 'a'.repeat(129), 'passwordTooLong'],
  ['profession', null, 'professionRequired'],
  ['licenceNo', ' - ', 'licenceRequired'],
  ['licenceNo', '1'.repeat(41), 'licenceTooLong'],
])('an invalid %s gives one error at that field (case %#)', (fieldName, value, messageKey) => {
  const { error } = signUpSchema.safeParse({ ...PROFESSIONAL_VALUES, [fieldName]: value });

  expect(error?.issues).toMatchObject([
    { path: [fieldName], message: `auth.validation.${messageKey}` },
  ]);
});
