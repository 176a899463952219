import { createRateLimiter } from './rateLimits.js';

const FIFTEEN_MINUTES = 15 * 60;
const ONE_HOUR = 60 * 60;

// The limits per address are high because a whole team can share one address.
const LIMITS = {
  loginByEmailAndAddress: { maxAttempts: 10, windowSeconds: FIFTEEN_MINUTES },
  loginByEmail: { maxAttempts: 100, windowSeconds: ONE_HOUR },
  loginByAddress: { maxAttempts: 300, windowSeconds: FIFTEEN_MINUTES },
  signUpByAddress: { maxAttempts: 100, windowSeconds: FIFTEEN_MINUTES },
  passwordByUser: { maxAttempts: 10, windowSeconds: FIFTEEN_MINUTES },
  resetByEmail: { maxAttempts: 5, windowSeconds: FIFTEEN_MINUTES },
  resetByAddress: { maxAttempts: 100, windowSeconds: FIFTEEN_MINUTES },
  joinByUser: { maxAttempts: 10, windowSeconds: FIFTEEN_MINUTES },
  joinByAddress: { maxAttempts: 100, windowSeconds: FIFTEEN_MINUTES },
};

export function createAccountRateLimiters(pool) {
  return Object.fromEntries(
    Object.entries(LIMITS).map(([name, limit]) => [
      name,
      createRateLimiter(pool, { name, ...limit }),
    ]),
  );
}
