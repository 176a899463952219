import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../apiError.js';
import { hashToken } from './randomTokens.js';

/** Counts in PostgreSQL, so that all server processes share the limit. */
export function createRateLimiter(pool, { name, maxAttempts, windowSeconds }) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: maxAttempts,
    duration: windowSeconds,
  });
}

/** Counts one attempt for the key, and throws a 429 ApiError when it exceeds the limit. */
export async function consumeAttempt(limiter, key) {
  try {
    // The hash bounds the key's length and keeps emails and addresses out of the table.
    await limiter.consume(hashToken(key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    const message = `Rate limit exceeded, retry after ${retryAfterSeconds} seconds`;
    throw new ApiError(429, 'rate_limited', message, { retryAfterSeconds });
  }
}

/**
 * Runs attempt() under each { limiter, key } of `limits`, and counts it only when it throws an
 * error with `failureCode`. The attempt is counted first and refunded afterwards, so parallel
 * requests cannot exceed a limit.
 */
export async function limitFailedAttempts({ limits, failureCode }, attempt) {
  const consumedLimits = [];
  let hasFailed = false;
  try {
    for (const limit of limits) {
      await consumeAttempt(limit.limiter, limit.key);
      consumedLimits.push(limit);
    }
    return await attempt();
  } catch (error) {
    hasFailed = error.code === failureCode;
    throw error;
  } finally {
    if (!hasFailed) {
      // A lost refund must not turn a committed attempt into an error response.
      await Promise.allSettled(
        consumedLimits.map(({ limiter, key }) => limiter.reward(hashToken(key))),
      );
    }
  }
}
