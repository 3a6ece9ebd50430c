import type { AnyFormApi } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode, type FailureCode } from '@/api/errors';
import { Banner } from '@/ui/components';

interface SubmitFailure {
  /** The failure that belongs to no field. Render it beside the submit button. */
  failureBanner: ReactElement | null;
  /** Runs `request`, and displays its failure instead of rejecting. */
  runRequest: (form: AnyFormApi, request: () => Promise<void>) => Promise<void>;
  clearFailure: () => void;
}

/** Displays a failure at the field that `fieldNames` gives for its code, or else in a banner. */
export function useSubmitFailure(
  fieldNames: Partial<Record<FailureCode, string>> = {},
): SubmitFailure {
  const { t } = useTranslation();
  const [failureCode, setFailureCode] = useState<FailureCode | null>(null);

  async function runRequest(form: AnyFormApi, request: () => Promise<void>): Promise<void> {
    setFailureCode(null);
    try {
      await request();
    } catch (error) {
      const code = getFailureCode(error);
      const fieldName = fieldNames[code];
      if (fieldName) form.setErrorMap({ onSubmit: { fields: { [fieldName]: `errors.${code}` } } });
      else setFailureCode(code);
    }
  }

  return {
    failureBanner: failureCode && <Banner tone="error" message={t(`errors.${failureCode}`)} />,
    runRequest,
    clearFailure: () => setFailureCode(null),
  };
}
