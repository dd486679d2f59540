import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { ValidationError } from '../../../errors.js';
import { PublicCode } from '../../../models/PublicCode.js';
import { User } from '../../../models/User.js';
import { RateLimitError } from '../../core/access/rateLimits.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { matchesSecret } from '../../core/secrets/signatures.js';
import { findUserByEmail } from '../../core/users/users.js';
import { queueCodeMail } from '../../mail/outgoing/accountMail.js';
import { createAttemptLimit } from './attemptLimits.js';
import { decryptUserSecret, encryptUserSecret } from './userSecrets.js';

// Anyone can request or guess these codes, so neither may invalidate the one in the owner's inbox.
// The mail holds a long code, which cannot be guessed and always works, and its first six digits,
// whose guesses are limited.

/** @typedef {'reset_password' | 'delete_account'} PublicCodePurpose */

export const PUBLIC_CODE_LIMITS = { clientLimit: 5, sharedLimit: 25 };

const SHORT_CODE_LENGTH = 6;
const LONG_CODE_LENGTH = 20;
const CODE_TTL_MINUTES = 30;
const MIN_REMAINING_MINUTES = 10;

const guessLimit = createAttemptLimit('public-codes', PUBLIC_CODE_LIMITS);
const mailLimit = createAttemptLimit('public-code-mails', { clientLimit: 5, sharedLimit: 10 });

function buildInvalidCodeError() {
  return new ValidationError('INVALID_CODE', 'code', 'code is wrong, expired or already used');
}

/** Returns `{ longCode, encryptedCode, ttlMinutes }`, or null without an unexpired code. */
async function findPendingCode({ transaction }, userId, purpose) {
  const row = await PublicCode.findOne({ where: { userId, purpose }, raw: true, transaction });
  const now = new Date();
  const longCode = row && row.expiresAt > now && decryptUserSecret(userId, row.encryptedCode);
  if (!longCode) {
    return null;
  }

  const ttlMinutes = differenceInMinutes(row.expiresAt, now);
  return { longCode, encryptedCode: row.encryptedCode, ttlMinutes };
}

async function createCode({ transaction }, userId, purpose) {
  const longCode = Array.from({ length: LONG_CODE_LENGTH }, () => randomInt(10)).join('');
  const encryptedCode = encryptUserSecret(userId, longCode);
  const expiresAt = addMinutes(new Date(), CODE_TTL_MINUTES);
  await PublicCode.upsert({ userId, purpose, encryptedCode, expiresAt }, { transaction });
  return { longCode, ttlMinutes: CODE_TTL_MINUTES };
}

async function isWithinMailLimit(attempt) {
  try {
    await mailLimit.countAttempt(attempt);
    return true;
  } catch (error) {
    if (error instanceof RateLimitError) {
      return false;
    }
    throw error;
  }
}

/**
 * Mails a new code, or within a limit the pending one again. Succeeds for an unknown address too,
 * so that it reveals no registration.
 * @param {PublicCodePurpose} purpose
 */
export async function requestPublicCode(purpose, email, client) {
  const user = await findUserByEmail(email);
  const canResend = await isWithinMailLimit({ email, user, client });
  if (!user) {
    return;
  }

  await runInTransaction({}, async (context) => {
    // The lock orders concurrent requests, and a change of address.
    const where = { id: user.id, email: user.email };
    if (!(await User.findOne({ where, lock: true, transaction: context.transaction }))) {
      return;
    }

    const pendingCode = await findPendingCode(context, user.id, purpose);
    const isReusable = pendingCode !== null && pendingCode.ttlMinutes >= MIN_REMAINING_MINUTES;
    if (isReusable && !canResend) {
      return;
    }

    const { longCode, ttlMinutes } = isReusable
      ? pendingCode
      : await createCode(context, user.id, purpose);
    const code = longCode.slice(0, SHORT_CODE_LENGTH);
    await queueCodeMail(context, user.email, { purpose, code, longCode, ttlMinutes });
  });
}

/**
 * Throws unless `code` is the pending one. It stays valid until consumePublicCode gets `codeKey`.
 * @returns {Promise<{ user: object, codeKey: object }>}
 */
export async function verifyPublicCode(purpose, { email, code }, client) {
  const user = await findUserByEmail(email);
  const pendingCode = await findPendingCode({}, user?.id ?? null, purpose);
  const expectedLength = code.length === LONG_CODE_LENGTH ? LONG_CODE_LENGTH : SHORT_CODE_LENGTH;
  const isCorrect =
    pendingCode !== null && matchesSecret(code, pendingCode.longCode.slice(0, expectedLength));

  if (expectedLength === SHORT_CODE_LENGTH) {
    await guessLimit.countGuess({ email, user, client }, { isCorrect });
  }
  if (!isCorrect) {
    throw buildInvalidCodeError();
  }
  return { user, codeKey: { userId: user.id, purpose, encryptedCode: pendingCode.encryptedCode } };
}

/** Among concurrent requests with the correct code, only the one that deletes the row succeeds. */
export async function consumePublicCode({ transaction }, codeKey) {
  if ((await PublicCode.destroy({ where: codeKey, transaction })) === 0) {
    throw buildInvalidCodeError();
  }
}
