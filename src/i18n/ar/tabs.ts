export const tabs = {
  today: 'اليوم',
  medications: 'أدويتي',
  profile: 'ملفي',
  alerts: 'التنبيهات',
  more: 'المزيد',
  search: 'البحث',
  patients: 'المرضى',
  screen: 'الفحص',
} as const;
