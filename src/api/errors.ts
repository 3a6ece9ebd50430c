import { isAxiosError } from 'axios';

import type { ErrorCode } from './generated';
import { zErrorResponse } from './generated/zod.gen';

/** The server's error code, or why there is none. Each has a translation under `errors`. */
export type FailureCode = ErrorCode | 'network' | 'unexpected';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export function getFailureCode(error: unknown): FailureCode {
  if (!isAxiosError(error)) return 'unexpected';
  if (!error.response) return 'network';
  return zErrorResponse.safeParse(error.response.data).data?.code ?? 'unexpected';
}

/** Returns whether the server refused the request itself, so that repeating it cannot succeed. */
export function isPermanentFailure(error: unknown): boolean {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  if (status === undefined) return false;
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}
