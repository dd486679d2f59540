import argon2 from '@node-rs/argon2';
import { secondsInHour } from 'date-fns/constants';
import { ValidationError } from '../../../errors.js';
import { consumeRateLimit, createSharedRateLimiter } from '../../core/access/rateLimits.js';
import { getUser } from '../../core/users/users.js';
import { createAttemptLimit } from './attemptLimits.js';

export const PASSWORD_LIMITS = { clientLimit: 10, sharedLimit: 50 };

const signInLimit = createAttemptLimit('passwords', PASSWORD_LIMITS);
const confirmationLimiter = createSharedRateLimiter(
  'password-confirmations',
  PASSWORD_LIMITS.clientLimit,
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
 * Returns whether `password` is correct, or throws RateLimitError after too many wrong ones.
 * @param {import('./attemptLimits.js').Attempt} attempt
 */
export async function checkPassword(attempt, password) {
  const isCorrect = await isPasswordCorrect(attempt.user, password);
  await signInLimit.countGuess(attempt, { isCorrect });
  return isCorrect;
}

export function clearFailedAttempts(attempt) {
  return signInLimit.resetClientCounter(attempt);
}

/**
 * Returns the session's user if `password` is theirs. Failures count against the session. Their
 * status is 400, because a 401 triggers a token refresh.
 */
export async function confirmPassword(session, password, field) {
  const user = await getUser(session.userId);
  await consumeRateLimit(confirmationLimiter, session.id);
  if (!(await isPasswordCorrect(user, password))) {
    throw new ValidationError('INCORRECT_PASSWORD', field, `${field} is incorrect`);
  }

  await confirmationLimiter.delete(session.id);
  return user;
}
