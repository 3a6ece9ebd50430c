export const validation = {
  required: 'Fill in this field.',
  invalid: 'Check this field.',
  checkFields: 'Check the fields marked in red.',
} as const;
