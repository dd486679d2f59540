import argon2 from 'argon2';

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
