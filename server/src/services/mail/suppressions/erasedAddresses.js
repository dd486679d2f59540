import { settings } from '../../../config/settings.js';
import { queryRows } from '../../core/records/transactions.js';
import { calculateHmacHex } from '../../core/secrets/signatures.js';

// An erased person's addresses remain only as keyed hashes.

/** The domain of the address that replaces an erased campaign recipient's. */
export const ERASED_EMAIL_DOMAIN = 'erased.invalid';

/** Every statement that hashes an address must bind these. */
export const ADDRESS_HASH_PARAMETERS = {
  addressKey: calculateHmacHex(settings.encryptionKey, 'erased-addresses'),
};

function buildHashSql(emailSql) {
  return `hash_address($workspaceId, ${emailSql}, $addressKey)`;
}

/** SQL that is true when one of the addresses opted out before its erasure, or after it. */
export function buildErasedOptOutSql(emailsSql) {
  const optOutsSql = 'erased_addresses WHERE workspace_id = $workspaceId AND is_opted_out';
  // The first subquery runs once, and spares most workspaces the hashing.
  return `(EXISTS (SELECT FROM ${optOutsSql}) AND EXISTS (
    SELECT FROM unnest(${emailsSql}) AS person_email
    WHERE (SELECT true FROM ${optOutsSql} AND email_hash = ${buildHashSql('person_email')})
  ))`;
}

/** An opt-out is never taken back. */
export async function saveErasedAddresses(context, emails, { isOptedOut }) {
  await queryRows(
    context,
    `INSERT INTO erased_addresses AS stored
     SELECT DISTINCT $workspaceId::uuid, ${buildHashSql('email')}, $isOptedOut::boolean
     FROM unnest($emails::text[]) AS email
     ON CONFLICT (workspace_id, email_hash)
     DO UPDATE SET is_opted_out = stored.is_opted_out OR excluded.is_opted_out`,
    { emails, isOptedOut, ...ADDRESS_HASH_PARAMETERS },
  );
}

/**
 * Lists those of `emails` that were erased. `isInUse` means that the person has come back since.
 * @returns {Promise<{ email: string, isOptedOut: boolean, isInUse: boolean }[]>}
 */
export function listErasedAddresses(context, emails) {
  return queryRows(
    context,
    `SELECT input.email, is_opted_out AS "isOptedOut", EXISTS (
       SELECT FROM person_emails
       WHERE workspace_id = $workspaceId AND entity IN ('leads', 'contacts')
         AND person_emails.email = lower(input.email)
     ) AS "isInUse"
     FROM unnest($emails::text[]) AS input (email)
     JOIN erased_addresses
       ON workspace_id = $workspaceId AND email_hash = ${buildHashSql('input.email')}`,
    { emails, ...ADDRESS_HASH_PARAMETERS },
  );
}

/** Returns those of `emails` that must not be stored again without the person's own action. */
export async function findUnstorableEmails(context, emails) {
  const addresses = emails.length > 0 ? await listErasedAddresses(context, emails) : [];
  return new Set([
    ...addresses.filter(({ isInUse }) => !isInUse).map(({ email }) => email),
    ...emails.filter((email) => email.endsWith(`@${ERASED_EMAIL_DOMAIN}`)),
  ]);
}
