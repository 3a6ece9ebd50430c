export const account = {
  title: 'Account',
  role: {
    patient: 'Patient',
    doctor: 'Doctor',
    pharmacist: 'Pharmacist',
    editor: 'Content editor',
  },
  name: {
    edit: 'Edit name',
    patientHint: 'Professionals you share with see this name.',
    professionalHint: 'Patients see this name when they share with you.',
    saved: 'Name saved',
  },
  password: {
    title: 'Change password',
    description: 'You’ll stay signed in here. Your other devices will be signed out.',
    submit: 'Save password',
    changed: 'Password changed',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    patientMessage:
      'Your data stays in your account. Dose reminders stop on this phone until you sign in again.',
    message: 'You can sign in again at any time.',
    unsavedTitle_one: '{{count}} change isn’t in your account yet',
    unsavedTitle_other: '{{count}} changes aren’t in your account yet',
    unsavedMessage:
      'Signing out erases anything that is only on this phone. Stay signed in to keep it.',
    saving: 'Saving your changes…',
    discard: 'Discard and sign out',
    stay: 'Stay signed in',
  },
  deletion: {
    title: 'Delete account',
    description: 'This is permanent. We can’t restore a deleted account.',
    removedTitle: 'What is deleted',
    removed: {
      identity: 'Your name, email and password',
      profile: 'Your health profile',
      medications: 'Your medications, dose history and reminders',
      sharing: 'What you shared, and prescriptions written for you',
      licence: 'Your licence number',
      patients: 'Your access to patients’ profiles',
      prescriptions: 'Your prescriptions and drafts',
    },
    retainedTitle: 'What stays',
    retained: {
      reports:
        'Reaction reports you sent keep the medicine, seriousness, outcome, month of onset, reference and date received. They lose your description and any link to you.',
      patientData: 'Your patients keep their own profiles and medications.',
      content: 'The content you published stays available.',
    },
    continue: 'Continue to delete',
    confirmTitle: 'Delete this account?',
    passwordHint: 'Enter your password to confirm it’s you.',
    submit: 'Delete my account',
  },
  restriction: {
    pending: {
      title: 'Verification pending',
      message: 'We’re checking your licence. We’ll email you as soon as your account is approved.',
    },
    rejected: {
      title: 'We couldn’t verify your licence',
      message:
        'We’ve emailed you about it. To try again, delete this account and sign up with the correct details.',
    },
    suspended: {
      title: 'Your account is suspended',
      message: 'You can’t look up medicines or see patients until it’s reactivated.',
    },
    editor: {
      title: 'Editors work outside the app',
      message:
        'This app is for patients, doctors and pharmacists. Manage content with the admin tools.',
    },
    checkAgain: 'Check again',
    unchanged: 'No change yet',
  },
} as const;
