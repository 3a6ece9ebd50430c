const INITIAL_DELAY_MS = 2000;
const MAXIMUM_DELAY_MS = 5 * 60_000;

/** Doubles with each failure. The jitter keeps devices from retrying together after an outage. */
export function getBackoffDelay(failureCount: number): number {
  const delay = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAXIMUM_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}
