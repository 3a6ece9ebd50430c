export const reports = {
  serious: 'Serious',
  notSerious: 'Not serious',
  outcome: {
    recovered: 'Recovered',
    recovering: 'Recovering',
    notRecovered: 'Not recovered',
    unknown: 'Not sure',
  },
  field: {
    medication: 'Suspected medicine',
    description: 'What happened',
    onset: 'Started',
    serious: 'Seriousness',
    outcome: 'Outcome',
    reference: 'Reference',
    receivedAt: 'Received',
    writtenAt: 'Written',
  },
  form: {
    title: 'Report a reaction',
    subtitle: 'You don’t need to be sure the medicine caused it',
    chooseMedication: 'Choose a medicine',
    addOtherMedication: 'Add another medication',
    descriptionPlaceholder:
      'For example: an itchy rash on both arms, an hour after the second dose',
    descriptionHint: 'Leave out names and contact details.',
    descriptionLength: '{{length}} of {{maximum}} characters',
    onset: 'When did it start?',
    serious: 'Was it serious?',
    seriousHint:
      'Serious means it was life-threatening, needed hospital care or caused lasting harm.',
    outcome: 'How are you now?',
    submit: 'Send report',
  },
  error: {
    medication: 'Choose the medicine you suspect.',
    descriptionTooShort: 'Describe what happened in at least 10 characters.',
    descriptionTooLong: 'Shorten this to 2,000 characters or fewer.',
    onset: 'Choose the day it started. Your best guess is fine.',
    futureOnset: 'Choose today or an earlier day.',
    serious: 'Choose whether it was serious.',
    outcome: 'Choose how you are now.',
  },
  saveFailed: 'We couldn’t save this on your phone. Please try again.',
  limitExceeded: 'Your account has reached its limit of reports.',
  emergency: {
    title: 'Tiryaq is not an emergency service',
    message:
      'If you feel very unwell, call your local emergency number or go to a hospital now. Don’t wait for a reply here.',
  },
  noMedication: {
    title: 'Add the medication first',
    message:
      'A report is about a medication on your list. Add the one you suspect, even if you’ve stopped it.',
    action: 'Add a medication',
  },
  state: {
    queued: 'Queued',
    submitted: 'Submitted {{date}}',
    refused: 'Not sent',
  },
  status: {
    sending: {
      title: 'Sending…',
      message: 'Your report is saved on this phone. Its reference appears here when it arrives.',
    },
    queued: {
      title: 'Queued',
      message:
        'Your report is saved on this phone. We’ll send it to Tiryaq, not to a regulator, when the app can connect. Its reference will appear here.',
    },
    submitted: {
      title: 'Submitted',
      message:
        'Tiryaq received your report. It wasn’t sent to a medicines regulator or to your doctor, so tell your doctor or pharmacist too.',
    },
    refused: { title: 'Not sent', message: 'Your report is still on this phone.' },
  },
  refused: {
    edit: 'Edit and send again',
    discard: 'Discard report',
    discardTitle: 'Discard this report?',
    discardMessage: 'It will be erased from this phone and won’t be sent.',
  },
  profile: {
    title: 'Add this reaction to your profile?',
    singleSubstance:
      '{{name}} will show red, and so will any other medicine that contains {{substances}}.',
    combination:
      '{{name}} contains {{substances}}. Any of them could be the cause, so we record each one. Medicines that contain one will show red.',
    freeText:
      '{{name}} will be listed under your past reactions. It isn’t matched to our medicine list, so it stays “Not assessed”.',
    note: 'Your description is added as a note. Professionals you share past reactions with can read it.',
    add: 'Add to my profile',
    recordedTitle: 'In your profile',
    recordedMessage:
      '{{name}} is recorded under your past reactions. Ask your doctor or pharmacist before you take it again.',
  },
  list: {
    title: 'My reports',
    emptyTitle: 'No reports yet',
    emptyMessage: 'If you think a medicine caused a side effect, you can report it here.',
  },
  detail: {
    title: 'Your report',
    answers: 'What you reported',
    missing: 'This report isn’t on your list',
  },
} as const;
