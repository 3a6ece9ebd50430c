export const profile = {
  section: {
    allergy: 'الحساسية',
    condition: 'الحالات الصحية',
    riskFactor: 'عوامل الخطر',
    pastReaction: 'الأعراض الجانبية السابقة',
    history: 'التاريخ المرضي',
    familyHistory: 'التاريخ العائلي',
    lifestyle: 'نمط الحياة',
    medications: 'الأدوية',
  },
} as const;
