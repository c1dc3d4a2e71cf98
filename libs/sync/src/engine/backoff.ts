const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60 * 1000;

/** Returns 2 s after the first consecutive failure, then 4 s, and so on up to 5 min. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
