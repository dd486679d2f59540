import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { secondsInHour } from 'date-fns/constants';
import { settings } from '../../../config/settings.js';
import { ValidationError } from '../../../errors.js';
import { VerificationCode } from '../../../models/VerificationCode.js';
import { queueCodeMail } from '../../mail/outgoing/accountMail.js';
import {
  buildEmailKey,
  consumeRateLimit,
  createSharedRateLimiter,
} from '../../core/access/rateLimits.js';
import { queryRows } from '../../core/records/transactions.js';
import { calculateHmacHex } from '../../core/secrets/signatures.js';

// These codes prove that a signed-in user reads an address. publicCodes.js has those without a session.

const CODE_DIGIT_COUNT = 6;
const CODE_TTL_MINUTES = 30;
const MAX_ATTEMPT_COUNT = 5;
const MAX_CODES_PER_HOUR = 5;

const codeLimiter = createSharedRateLimiter('codes', MAX_CODES_PER_HOUR, secondsInHour);

// A plain hash of six digits is reversible by enumeration, so the hash is keyed.
function hashCode(code) {
  return calculateHmacHex(settings.encryptionKey, code);
}

/** Each new code allows more guesses and sends a mail, so both the user and the address count. */
export async function consumeCodeRequest({ id, email }) {
  await consumeRateLimit(codeLimiter, id);
  await consumeRateLimit(codeLimiter, buildEmailKey(email));
}

/**
 * Mails a new code, which replaces the user's previous code for `purpose`.
 * @param {'verify_email' | 'change_email'} purpose
 */
export async function sendCode(context, user, purpose) {
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  await VerificationCode.upsert(
    {
      userId: user.id,
      purpose,
      email: user.email,
      codeHash: hashCode(code),
      attemptCount: 0,
      expiresAt: addMinutes(new Date(), CODE_TTL_MINUTES),
    },
    { transaction: context.transaction },
  );
  await queueCodeMail(context, user.email, { purpose, code, ttlMinutes: CODE_TTL_MINUTES });
}

/** Returns the address that the user's unexpired code for `purpose` was sent to, or null. */
export async function findCodeRecipient(userId, purpose) {
  const storedCode = await VerificationCode.findOne({ where: { userId, purpose }, raw: true });
  return storedCode && storedCode.expiresAt > new Date() ? storedCode.email : null;
}

/**
 * Runs outside a transaction, so that a failed attempt stays counted.
 * @returns {Promise<{ email: string }>} The address that the code was sent to.
 */
export async function consumeCode(userId, purpose, code) {
  const [storedCode] = await queryRows(
    {},
    `UPDATE verification_codes SET attempt_count = attempt_count + 1
     WHERE user_id = $userId AND purpose = $purpose
       AND expires_at > now() AND attempt_count < $maxAttemptCount
     RETURNING code_hash AS "codeHash", email`,
    { userId, purpose, maxAttemptCount: MAX_ATTEMPT_COUNT },
  );

  // Among concurrent requests with the correct code, only the one that deletes the row succeeds.
  const codeHash = hashCode(code);
  const isConsumed =
    storedCode?.codeHash === codeHash &&
    (await VerificationCode.destroy({ where: { userId, purpose, codeHash } })) > 0;
  if (!isConsumed) {
    throw new ValidationError(
      'INVALID_CODE',
      'code',
      `code is wrong, expired or past ${MAX_ATTEMPT_COUNT} attempts`,
    );
  }
  return { email: storedCode.email };
}
