export const welcome = {
  tagline: 'أدويتك، بأمان ووضوح',
  description: 'نراجع كل دواء مع حساسيتك وحالتك الصحية وبقية أدويتك، ونذكّرك بموعد كل جرعة.',
  createAccount: 'إنشاء حساب',
  signIn: 'تسجيل الدخول',
} as const;
