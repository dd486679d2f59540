import { hash, randomInt } from 'node:crypto';
import { queryRows } from '../../core/records/transactions.js';

const RECOVERY_CODE_COUNT = 8;
const GROUP_COUNT = 4;
const GROUP_LENGTH = 4;

// Omits the characters that look alike: 0, o, 1, i and l.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

function generateGroup() {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

/** A code has 79 random bits, so its hash needs no key and outlives a change of ENCRYPTION_KEY. */
function hashRecoveryCode(userId, code) {
  return hash('sha256', `${userId}:${code.toLowerCase().replace(/[^a-z0-9]/g, '')}`);
}

export function generateRecoveryCodes(userId) {
  const recoveryCodes = Array.from({ length: RECOVERY_CODE_COUNT }, () =>
    Array.from({ length: GROUP_COUNT }, generateGroup).join('-'),
  );
  const recoveryCodeHashes = recoveryCodes.map((code) => hashRecoveryCode(userId, code));
  return { recoveryCodes, recoveryCodeHashes };
}

/** Returns false unless `code` is one of the user's unused codes. */
export async function consumeRecoveryCode(context, userId, code) {
  const rows = await queryRows(
    context,
    `UPDATE users SET recovery_code_hashes = array_remove(recovery_code_hashes, $codeHash)
     WHERE id = $userId AND $codeHash = ANY (recovery_code_hashes) RETURNING 1`,
    { userId, codeHash: hashRecoveryCode(userId, code) },
  );
  return rows.length > 0;
}
