export const welcome = {
  tagline: 'Your medicines, safe and clear',
  description:
    'We check each medicine against your allergies, conditions and other medicines, and remind you of every dose.',
  createAccount: 'Create account',
  signIn: 'Sign in',
} as const;
