export const language = {
  label: 'اللغة',
  restartTitle: 'أعد التشغيل لإكمال التغيير',
  restartMessage:
    'يحتاج ترياق إلى إعادة التشغيل لعرض الشاشات من اليمين إلى اليسار. ستبقى بياناتك كما هي.',
  restartNow: 'إعادة التشغيل الآن',
  restartLater: 'لاحقًا',
} as const;
