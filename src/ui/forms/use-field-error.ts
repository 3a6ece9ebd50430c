import { useStore } from '@tanstack/react-form';
import get from 'lodash/get';
import { useTranslation } from 'react-i18next';

import { isTranslationKey } from '@/i18n';

import { useFieldContext } from './form-contexts';

/** Returns the field's first error, translated. A validator's message is a translation key. */
export function useFieldError(): string | undefined {
  const { t } = useTranslation();
  const field = useFieldContext<unknown>();
  const error: unknown = useStore(field.store, (state) => state.meta.errors[0]);
  if (!error) return undefined;

  const message: unknown = get(error, 'message', error);
  return t(isTranslationKey(message) ? message : 'validation.invalid');
}
