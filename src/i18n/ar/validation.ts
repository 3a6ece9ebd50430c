export const validation = {
  required: 'هذا الحقل مطلوب.',
  invalid: 'تحقّق من هذا الحقل.',
  checkFields: 'راجع الحقول المحدّدة بالأحمر.',
} as const;
