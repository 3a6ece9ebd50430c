export const medicationForm = {} as const;
