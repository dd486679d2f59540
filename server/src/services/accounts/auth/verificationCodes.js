import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { settings } from '../../../config/settings.js';
import { ValidationError } from '../../../errors.js';
import { VerificationCode } from '../../../models/VerificationCode.js';
import { queueCodeMail } from '../../mail/outgoing/accountMail.js';
import { queryRows } from '../../core/records/transactions.js';
import { calculateHmacHex } from '../../core/secrets/signatures.js';

const CODE_DIGIT_COUNT = 6;
const CODE_TTL_MINUTES = 30;
const MAX_ATTEMPT_COUNT = 5;

// A plain hash of six digits is reversible by enumeration, so the hash is keyed.
function hashCode(code) {
  return calculateHmacHex(settings.encryptionKey, code);
}

/**
 * Mails a new code, which replaces the user's previous code for `purpose`.
 * @param {'verify_email' | 'reset_password'} purpose
 */
export async function sendCode(context, user, purpose) {
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  await VerificationCode.upsert(
    {
      userId: user.id,
      purpose,
      codeHash: hashCode(code),
      attemptCount: 0,
      expiresAt: addMinutes(new Date(), CODE_TTL_MINUTES),
    },
    { transaction: context.transaction },
  );
  await queueCodeMail(context, user.email, { purpose, code, ttlMinutes: CODE_TTL_MINUTES });
}

export async function revokeCode({ transaction }, userId, purpose) {
  await VerificationCode.destroy({ where: { userId, purpose }, transaction });
}

/** Runs outside a transaction, so that a failed attempt stays counted. */
export async function consumeCode(userId, purpose, code) {
  const [storedCode] = await queryRows(
    {},
    `UPDATE verification_codes SET attempt_count = attempt_count + 1
     WHERE user_id = $userId AND purpose = $purpose
       AND expires_at > now() AND attempt_count < $maxAttemptCount
     RETURNING code_hash AS "codeHash"`,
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
}
