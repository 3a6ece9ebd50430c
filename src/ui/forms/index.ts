export { DiscardSheet } from './discard-sheet';
export { FormSheet } from './form-sheet';
export { submitForm } from './submit-button';
export { useAppForm, withForm } from './use-app-form';
export { useDiscardGuard } from './use-discard-guard';
export { useFieldError } from './use-field-error';
export { useSubmitFailure } from './use-submit-failure';
