import { hash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { DatabaseError } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import { ApiError } from '../../../errors.js';
import { normalizeEmail } from '../users/users.js';

export class RateLimitError extends ApiError {
  constructor(limiter, retryAfterMs) {
    super(
      429,
      'RATE_LIMITED',
      `Limit of ${limiter.points} requests in ${limiter.duration} s exceeded`,
    );
    this.retryAfterSeconds = Math.ceil(retryAfterMs / 1000);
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

/** The limiter queries the driver directly, so its errors lack Sequelize's wrapper. */
function throwDatabaseError(error) {
  throw error.parent ? error : new DatabaseError(error);
}

/** Counts one request for `key`; throws RateLimitError past the limit. */
export async function consumeRateLimit(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      throw new RateLimitError(limiter, rejection.msBeforeNext);
    }
    throwDatabaseError(rejection);
  }
}

/** Keeps email addresses out of the counter table, whose keys have a length limit. */
export function buildEmailKey(email) {
  return hash('sha256', normalizeEmail(email));
}
