export const profile = {
  section: {
    allergy: 'Allergies',
    condition: 'Conditions',
    riskFactor: 'Risk factors',
    pastReaction: 'Past reactions',
    history: 'Medical history',
    familyHistory: 'Family history',
    lifestyle: 'Lifestyle',
    medications: 'Medications',
  },
} as const;
