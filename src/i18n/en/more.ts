export const more = {
  safetyTitle: 'Your safety',
  sharing: 'Sharing',
  sharingDescription: 'Choose who can see your profile',
  reportReaction: 'Report a reaction',
  reports: 'My reports',
  settingsTitle: 'Settings',
  reminders: 'Reminders',
  accountDescription: 'Name, password and deletion',
  version: 'Tiryaq {{version}}',
  colors: {
    title: 'How colors work',
    introduction:
      'Each medicine is checked against the health profile and the other medicines. It takes the color of its most serious finding.',
    meaning: {
      red: 'It matches an allergy or past reaction, its label rules it out for a recorded condition, or it has a major interaction.',
      orange:
        'A warning, risk factor, lab effect, related allergy or moderate interaction applies, or two medicines share a substance.',
      grey: 'We couldn’t check it: the medicine or an allergy isn’t recognized, key details are missing, or a change hasn’t been checked yet. It doesn’t mean safe or unsafe.',
      partial:
        'Nothing was found in what we could check, but something was left out, such as another medicine added by name only.',
      green:
        'Everything recorded was checked and nothing of concern was found. Any medicine can still cause side effects.',
    },
    advice: {
      red: 'Ask your doctor or pharmacist before changing anything. For an allergy, contact them before you take it.',
      orange: 'Ask your doctor or pharmacist what to watch for before changing anything.',
      grey: 'Open the medicine to see why and fix it.',
      partial: 'Open the medicine to see what was left out.',
      green: 'Keep your profile up to date so the check stays accurate.',
    },
    scopeTitle: 'Behind the colors',
    checkedTitle: 'What we check',
    checked: {
      allergies: 'Allergies and past reactions',
      conditions: 'Conditions and medical history',
      riskFactors: 'Risk factors, family history and lifestyle',
      interactions: 'Interactions, and the same substance in two medicines',
    },
    uncheckedTitle: 'What we don’t check',
    unchecked: {
      doses: 'Whether a dose is right',
      labValues: 'Lab test results',
      unrecorded: 'Anything that isn’t recorded, including herbs and supplements',
      unshared: 'Sections a patient hasn’t shared with you',
    },
    limitsTitle: 'Limits of the information',
    limits: {
      coverage:
        'We cover a limited list of medicines, and not every known interaction. A medicine we don’t cover is never shown as green.',
      authorship:
        'The safety text was written by an AI model from product labels and may contain mistakes. Each medicine shows its source, and says if a pharmacist has not yet reviewed it.',
      judgment: 'Tiryaq doesn’t replace clinical judgment or the approved product leaflet.',
    },
  },
} as const;
