export const validation = {
  required: 'Fill in this field.',
  invalid: 'Check this field.',
} as const;
