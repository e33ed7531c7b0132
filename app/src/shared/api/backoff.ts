import { SECOND_MS } from '@podyezd/domain';

const MAX_DELAY_MS = 30 * SECOND_MS;

/** Exponential, with jitter so that clients do not all return at once after a server restart. */
export function getBackoffDelay(failureCount: number): number {
  return Math.min(MAX_DELAY_MS, SECOND_MS * 2 ** failureCount) * (0.5 + Math.random() / 2);
}
