import { ConflictError } from '../../../errors.js';
import { Contact } from '../../../models/Contact.js';
import { Lead } from '../../../models/Lead.js';
import { Suppression } from '../../../models/Suppression.js';
import {
  deleteRecords,
  findRecordByEmail,
  insertRecord,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { buildPersonIdSql } from '../../core/records/rowStatements.js';
import { queryRows } from '../../core/records/transactions.js';
import {
  ADDRESS_HASH_PARAMETERS,
  buildErasedOptOutSql,
  ERASED_EMAIL_DOMAIN,
  findUnstorableEmails,
  saveErasedAddresses,
} from './erasedAddresses.js';

// The recipient made these choices, so no member can undo them.
const OPT_OUT_REASONS = ['unsubscribed', 'complained'];

/** True when marketing mail must not go to `email`. Case is ignored. */
async function isEmailSuppressed(context, email) {
  return (await findRecordByEmail(context, Suppression, email)) !== null;
}

/**
 * SQL that is true when marketing mail must not go to a person. A bounce stops only its own
 * address; any other reason stops every address of that person. The statement must bind
 * ADDRESS_HASH_PARAMETERS.
 */
export function buildSuppressedSql(emailSql, otherEmailsSql) {
  return `(
    EXISTS (
      SELECT 1 FROM suppressions
      WHERE workspace_id = $workspaceId AND lower(suppressions.email) = lower(${emailSql})
    ) OR (cardinality(${otherEmailsSql}) > 0) IS TRUE AND EXISTS (
      SELECT 1 FROM unnest(${otherEmailsSql}) AS other_email
      WHERE (
        SELECT reason FROM suppressions
        WHERE workspace_id = $workspaceId AND lower(suppressions.email) = lower(other_email)
      ) <> 'bounced'
    ) OR (${emailSql} LIKE '%@${ERASED_EMAIL_DOMAIN}') IS TRUE
    OR ${buildErasedOptOutSql(`array_append(${otherEmailsSql}, ${emailSql})`)}
  )`;
}

/** SQL for the array of all addresses of a lead or a contact. */
export function buildPersonEmailsSql(model, idSql) {
  return `(SELECT other_emails || email FROM ${model.tableName}
    WHERE workspace_id = $workspaceId AND id = ${idSql})`;
}

/** A lead and a contact that have `email` are the same person, so their opt-outs count too. */
export async function isPersonSuppressed(context, { email, otherEmails = [] }) {
  const otherEmailsSql = [
    '$otherEmails::text[]',
    ...[Lead, Contact].map((model) =>
      buildPersonEmailsSql(model, buildPersonIdSql(model, '$email')),
    ),
  ].join(' || ');
  const [{ isSuppressed }] = await queryRows(
    context,
    `WITH person AS MATERIALIZED (SELECT ${otherEmailsSql} AS all_emails)
     SELECT ${buildSuppressedSql('$email', 'all_emails')} AS "isSuppressed" FROM person`,
    { email, otherEmails, ...ADDRESS_HASH_PARAMETERS },
  );
  return isSuppressed;
}

/** Saves the opt-outs of erased people as hashes, and returns the other `{ email, reason }` pairs. */
export async function saveErasedOptOuts(context, optOuts) {
  const listEmails = (pairs) => pairs.map(({ email }) => email);
  const erasedEmails = await findUnstorableEmails(context, listEmails(optOuts));

  const emails = listEmails(optOuts.filter(({ reason }) => reason !== 'bounced'));
  const optedOutEmails = emails.filter((email) => erasedEmails.has(email));
  if (optedOutEmails.length > 0) {
    await saveErasedAddresses(context, optedOutEmails, { isOptedOut: true });
  }
  return optOuts.filter(({ email }) => !erasedEmails.has(email));
}

/** @param {'unsubscribed' | 'complained' | 'bounced'} reason An opt-out replaces any other. */
export async function suppressEmail(context, email, reason) {
  if ((await saveErasedOptOuts(context, [{ email, reason }])).length === 0) {
    return;
  }

  const suppression = await findRecordByEmail(context, Suppression, email, { lock: true });
  if (!suppression) {
    await insertRecord(context, Suppression, { email, reason });
  } else if (OPT_OUT_REASONS.includes(reason) && suppression.reason !== reason) {
    await saveRecordChanges(context, Suppression, suppression, { reason });
  }
}

export async function createSuppression(context, values) {
  const email = values.email.trim();
  if (await isEmailSuppressed(context, email)) {
    const message = `email "${email}" is already suppressed`;
    throw new ConflictError('ALREADY_SUPPRESSED', message, [{ field: 'email', message }]);
  }
  return insertRecord(context, Suppression, { id: values.id, email, reason: 'manual' });
}

export async function deleteSuppression(context, suppression) {
  if (OPT_OUT_REASONS.includes(suppression.reason)) {
    throw new ConflictError(
      'SUPPRESSION_NOT_DELETABLE',
      `suppression.reason must be "manual" or "bounced", received "${suppression.reason}"`,
    );
  }
  await deleteRecords(context, Suppression, { id: suppression.id });
}
