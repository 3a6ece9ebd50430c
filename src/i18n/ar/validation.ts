export const validation = {
  required: 'هذا الحقل مطلوب.',
  invalid: 'تحقّق من هذا الحقل.',
} as const;
