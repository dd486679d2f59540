import argon2 from '@node-rs/argon2';
import { secondsInHour } from 'date-fns/constants';
import { ValidationError } from '../../../errors.js';
import {
  assertRateLimitNotReached,
  buildEmailKey,
  consumeRateLimit,
  createSharedRateLimiter,
} from '../../core/access/rateLimits.js';

export const MAX_FAILED_ATTEMPTS_PER_HOUR = 50;
const failureLimiter = createSharedRateLimiter(
  'passwords',
  MAX_FAILED_ATTEMPTS_PER_HOUR,
  secondsInHour,
);

// OWASP's minimum parameters for Argon2id, the library's default algorithm.
const HASH_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they encode an accented letter, so passwords are normalized.

export function hashPassword(password) {
  return argon2.hash(password.normalize('NFKC'), HASH_OPTIONS);
}

/** Takes the same time for a null `user`, so that timing does not reveal registered addresses. */
async function isPasswordCorrect(user, password) {
  if (!user) {
    await hashPassword(password);
    return false;
  }
  return argon2.verify(user.passwordHash, password.normalize('NFKC'));
}

/**
 * Returns whether `password` is correct. Failures count against `email`, from any client. Past the
 * limit a correct password also throws RateLimitError, so that further guesses reveal nothing.
 */
export async function checkPassword(email, user, password) {
  if (await isPasswordCorrect(user, password)) {
    await assertRateLimitNotReached(failureLimiter, buildEmailKey(email));
    return true;
  }

  await consumeRateLimit(failureLimiter, buildEmailKey(email));
  return false;
}

export function clearFailedAttempts(email) {
  return failureLimiter.delete(buildEmailKey(email));
}

/** Confirms a signed-in user's password. The status is 400, because a 401 triggers a token refresh. */
export async function assertPasswordCorrect(user, password, field) {
  if (!(await checkPassword(user.email, user, password))) {
    throw new ValidationError('INCORRECT_PASSWORD', field, `${field} is incorrect`);
  }
}
