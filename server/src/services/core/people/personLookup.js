import { findRecordByEmail } from '../records/recordStore.js';
import { buildPersonIdSql } from '../records/rowStatements.js';
import { queryRows } from '../records/transactions.js';
import { isSamePhoneNumber } from '../text/phoneNumbers.js';

// More people than this with one number share a switchboard or a dummy value.
const MAX_PHONE_MATCH_COUNT = 50;

/**
 * The bulk form of findRecordByEmail. PostgreSQL folds the case, as the unique key does.
 * @param {(string | null)[]} emails
 * @returns {Promise<{ matchKey: string | null, storedId: string | null }[]>} One for each email.
 */
export function matchPeopleByEmail(context, model, emails) {
  return queryRows(
    context,
    `SELECT lower(input.email) AS "matchKey", ${buildPersonIdSql(model, 'input.email')} AS "storedId"
     FROM unnest($emails::text[]) WITH ORDINALITY AS input (email, position)
     ORDER BY position`,
    { emails },
  );
}

/**
 * Finds the leads or contacts that have each number, in any form. People can share a number.
 * @param {(string | null)[]} phones
 * @returns {Promise<string[][]>} The record ids for each phone.
 */
export async function matchPeopleByPhone(context, model, phones) {
  const candidates = await queryRows(
    context,
    `SELECT position::integer - 1 AS index, person.id, person.phones
     FROM unnest($phones::text[]) WITH ORDINALITY AS input (number, position), LATERAL (
       SELECT id, other_phones || phone AS phones FROM ${model.tableName}
       WHERE workspace_id = $workspaceId
         AND list_phone_keys(other_phones || phone) && list_phone_keys(ARRAY[input.number])
       LIMIT ${MAX_PHONE_MATCH_COUNT}
     ) AS person`,
    { phones },
  );

  const idLists = phones.map(() => []);
  for (const { index, id, phones: storedPhones } of candidates) {
    if (storedPhones.some((storedPhone) => isSamePhoneNumber(storedPhone, phones[index]))) {
      idLists[index].push(id);
    }
  }
  return idLists;
}

/**
 * Finds the first email address in `values` that a record other than `values.id` has.
 * @returns {Promise<{ field: string, email: string, record: object } | null>}
 */
export async function findEmailConflict(context, model, { id, email, otherEmails = [] }) {
  for (const address of [email, ...otherEmails]) {
    const record = await findRecordByEmail(context, model, address);
    if (record && record.id !== id) {
      return { field: address === email ? 'email' : 'otherEmails', email: address, record };
    }
  }
  return null;
}
