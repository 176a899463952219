const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Exponential, with jitter so that a team's devices do not all return at the same moment. */
export function calculateBackoffDelay(failureCount) {
  const delay = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return delay * (0.75 + Math.random() / 2);
}
