import argon2 from 'argon2';
import { ValidationError } from '../../errors.js';

// OWASP's minimum parameters for Argon2id.
const HASH_OPTIONS = { type: argon2.argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they encode an accented letter, so passwords are normalized.

export function hashPassword(password) {
  return argon2.hash(password.normalize('NFKC'), HASH_OPTIONS);
}

/** Takes the same time for a null `user`, so that timing does not reveal registered addresses. */
export async function isPasswordCorrect(user, password) {
  if (!user) {
    await hashPassword(password);
    return false;
  }
  return argon2.verify(user.passwordHash, password.normalize('NFKC'));
}

/** Confirms a signed-in user's password. The status is 400, because a 401 triggers a token refresh. */
export async function assertPasswordCorrect(user, password, field) {
  if (!(await isPasswordCorrect(user, password))) {
    throw new ValidationError('INCORRECT_PASSWORD', field, `${field} is incorrect`);
  }
}
