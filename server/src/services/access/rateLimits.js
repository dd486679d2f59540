import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { sequelize } from '../../config/database.js';
import { ApiError } from '../../errors.js';

export class RateLimitError extends ApiError {
  constructor(limiter, retryAfterSeconds) {
    super(
      429,
      'RATE_LIMITED',
      `Limit of ${limiter.points} requests in ${limiter.duration} s exceeded`,
    );
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Creates a limiter whose counters all server processes share. */
export function createSharedRateLimiter(keyPrefix, requestCount, windowSeconds) {
  return new RateLimiterPostgres({
    storeClient: sequelize,
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix,
    points: requestCount,
    duration: windowSeconds,
  });
}

/** Counts one request for `key`; throws RateLimitError past the limit. */
export async function consumeRateLimit(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      throw new RateLimitError(limiter, Math.ceil(rejection.msBeforeNext / 1000));
    }
    throw rejection;
  }
}
