export const findings = {
  summary: {
    allergy: 'Contact your doctor or pharmacist before you take it.',
    alert: 'Ask your doctor or pharmacist before you change anything.',
    partial: 'We found no concern in what we could check, but something was left out.',
    green: 'We found no specific concern with your profile or your other medications.',
    checking: 'We’re comparing it with your profile and your other medications.',
  },
  kind: {
    allergy: 'Allergy',
    pastReaction: 'Past reaction',
    contraindication: 'May not be suitable for you',
    interaction: 'Interaction',
    warning: 'Warning',
    drugDisease: 'Health condition',
    riskFactor: 'Risk factor',
    lab: 'Lab tests',
  },
  severity: {
    minor: 'Minor interaction',
    moderate: 'Moderate interaction',
    major: 'Major interaction',
    contraindicated: 'Very serious interaction',
  },
  consequence: 'What could happen',
  monitoring: 'What to watch for',
  source: 'Source',
  minorTitle: 'Good to know',
  stale: {
    checkedAt: 'Result from {{date}}, before your latest changes.',
    checking: { title: 'Checking safety…' },
    offline: {
      message:
        'Your latest changes are saved on this phone, and will be checked when you’re back online.',
    },
    failed: {
      title: 'The safety check didn’t finish',
      message: 'Your latest changes are kept, but haven’t been checked yet.',
    },
    notSaved: {
      title: 'A change wasn’t saved',
      message: 'Safety results stay out of date until you retry or discard it.',
      action: 'Review the change',
    },
  },
  gap: {
    freeText: {
      title: 'We couldn’t check this medicine',
      message:
        'You added it by name only, so we don’t know its active substance. That doesn’t mean it’s safe or unsafe.',
      matches: 'Is it one of these?',
      action: 'Match it to a medicine',
    },
    noContent: {
      title: 'No safety information on {{name}} yet',
      message:
        'We couldn’t fully check it in this form. That doesn’t mean it’s safe or unsafe: read its leaflet and ask your pharmacist.',
    },
    entry: {
      title: 'Not checked against “{{name}}”',
      message: 'We couldn’t match this entry in your profile to our safety information.',
      suggestionMessage: 'We didn’t recognize this entry in your profile. Did you mean this?',
      confirm: 'Yes, {{name}}',
      confirmed: 'Saved in your profile as {{name}}',
      open: 'Choose it from the list',
    },
    otherMedicine: {
      title: 'Not checked with {{name}}',
      message: 'We don’t know enough about it to look for every interaction.',
      open: 'Open that medication',
    },
  },
  match: {
    title: 'Is this your medicine?',
    message:
      'Compare it with the box. It will replace the name “{{name}}”, and your schedule and history stay.',
    confirm: 'Yes, this is it',
  },
  checked: {
    title: 'What we checked',
    group: {
      allergies: 'Allergies and reactions',
      conditions: 'Conditions and risk factors',
      background: 'History and lifestyle',
      medications: 'Other medications',
    },
    count: '{{checkedCount}} of {{totalCount}}',
    none: 'None added',
    notChecked: 'Not checked',
    noAllergies: 'No allergies are recorded. If you have any, add them to your profile.',
    limits: 'Doses, lab values and inactive ingredients are not checked.',
  },
} as const;
