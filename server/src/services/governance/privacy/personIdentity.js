import { compact, difference, uniq } from 'es-toolkit';
import { ConflictError } from '../../../errors.js';
import { HistoryEntry } from '../../../models/HistoryEntry.js';
import { listEmails, listPhones } from '../../core/people/personAddresses.js';
import { isPlaceholderName, joinNames, splitFullName } from '../../core/people/personNames.js';
import { ERASED_PERSON_NAME } from '../../core/records/erasedRecords.js';
import { findRecords } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import {
  findMemberByAddress,
  isOwnInbox,
  loadOwnAddresses,
} from '../../mail/mailboxes/ownAddresses.js';
import { findChildIds, findPeople, listMailIds } from './personRecords.js';

/**
 * Who an export or an erasure is about.
 * @typedef {object} Person
 * @property {string[]} emails In lower case.
 * @property {string[]} identifiers The full names, phone numbers and postal addresses that nobody
 *   else in the workspace has. Like `emails`, they show that a text is about the person.
 * @property {string[]} details Values that could also be someone else's, such as a first name. They
 *   are removed only from a text that is about the person.
 * @property {string[]} recordIds Their leads and contacts, and all that belongs to those.
 */

// Chinese, Japanese and Korean names have no space.
const FULL_NAME_PATTERN = /\p{L}{2}.* .*\p{L}{2}|^[\p{sc=Han}\p{sc=Hangul}\p{sc=Katakana}]{2,}/u;
const NAME_PART_PATTERN = /[\p{L}\p{M}'’-]{2,}/gu;
const FULL_PHONE_PATTERN = /(\d\D*){7}/;
const STREET_ADDRESS_PATTERN = /^(?=.*\d).{10}/s;

function listNames(values) {
  const name = (values.name ?? joinNames(values)).trim();
  if (!name || name === ERASED_PERSON_NAME || isPlaceholderName(name, values)) {
    return [];
  }
  return compact([name, joinNames(splitFullName(name))]);
}

/** Lists every state that the records have had, as far as the history knows. */
async function listFormerValues(context, ids) {
  const condition = { recordId: ids, op: ['create', 'update'] };
  const entries = await findRecords(context, HistoryEntry, condition, {
    order: ['sequenceNumber'],
  });

  const valuesById = new Map();
  return entries.flatMap(({ recordId, oldValues, newValues }) => {
    const previousValues = { ...valuesById.get(recordId), ...oldValues };
    valuesById.set(recordId, { ...previousValues, ...newValues });
    return previousValues;
  });
}

/** Lists those of `values` that another person, a member or the business itself also has. */
async function listSharedValues(context, personIds, values) {
  const detailsSql = 'company, phone, other_phones, address, email, other_emails';
  const rows = await queryRows(
    context,
    `SELECT DISTINCT value FROM (
       SELECT workspace_id, id, concat_ws(' ', first_name, last_name, ${detailsSql}) AS text FROM leads
       UNION ALL SELECT workspace_id, id, concat_ws(' ', name, ${detailsSql}) FROM contacts
       UNION ALL SELECT workspace_id, id, concat_ws(' ', phone, address) FROM companies
       UNION ALL SELECT workspace_id, id, title FROM trash_entries WHERE entity IN ('leads', 'contacts')
       UNION ALL SELECT workspace_id, id, display_name FROM members
       UNION ALL SELECT id, id, concat_ws(' ', name, postal_address) FROM workspaces
     ) AS others
     JOIN unnest($values::text[]) AS value ON strpos(lower(text), lower(value)) > 0
     WHERE workspace_id = $workspaceId AND id <> ALL($personIds::uuid[])`,
    { personIds, values },
  );
  return rows.map(({ value }) => value);
}

/** Returns the `emails`, `identifiers` and `details` of a Person, and the `sharedNames`. */
async function collectValues(context, { emails, people }, isCustomerAddress) {
  const personIds = people.map(({ id }) => id);
  const presentStates = people.map(({ values }) => values);
  const allStates = [...presentStates, ...(await listFormerValues(context, personIds))];
  const listAddresses = ({ address }) => address ?? [];

  const fullNames = uniq(presentStates.flatMap(listNames)).filter((name) =>
    FULL_NAME_PATTERN.test(name),
  );
  const identifiers = uniq([
    ...fullNames,
    ...presentStates.flatMap(listPhones).filter((phone) => FULL_PHONE_PATTERN.test(phone)),
    ...presentStates.flatMap(listAddresses).filter((text) => STREET_ADDRESS_PATTERN.test(text)),
  ]);
  const allEmails = uniq(allStates.flatMap(listEmails).map((email) => email.toLowerCase()));
  const formerEmails = difference(allEmails, emails).filter(isCustomerAddress);
  const sharedValues = await listSharedValues(context, personIds, [
    ...identifiers,
    ...formerEmails,
  ]);

  const names = allStates.flatMap(listNames);
  const nameParts = names.flatMap(
    (name) => joinNames(splitFullName(name)).match(NAME_PART_PATTERN) ?? [],
  );
  return {
    emails: [...emails, ...difference(formerEmails, sharedValues)],
    identifiers: difference(identifiers, sharedValues),
    details: uniq([
      ...names,
      ...nameParts,
      ...allStates.flatMap(listPhones),
      ...allStates.flatMap(listAddresses),
    ]),
    sharedNames: fullNames.filter((name) => sharedValues.includes(name)),
  };
}

/**
 * Finds who an address belongs to. An address without any record is still a Person.
 * @returns {Promise<{ person: Person, people: object[], childIdsByEntity: object, sharedNames: string[] }>}
 */
export async function identifyPerson(context, inputEmail) {
  const email = inputEmail.trim().toLowerCase();
  const ownAddresses = await loadOwnAddresses(context);
  const isCustomerAddress = (address) =>
    !isOwnInbox(ownAddresses, address) && !findMemberByAddress(ownAddresses, address);
  if (!isCustomerAddress(email)) {
    const message = "email must not be an active member's or one of the workspace's inboxes";
    throw new ConflictError('OWN_ADDRESS', message, [{ field: 'email', message }]);
  }

  const matches = await findPeople(context, email, isCustomerAddress);
  const { sharedNames, ...values } = await collectValues(context, matches, isCustomerAddress);
  const personIds = matches.people.map(({ id }) => id);
  const childIdsByEntity = await findChildIds(context, personIds);
  const mailIds = await listMailIds(context, values.emails);
  const recordIds = uniq([personIds, ...Object.values(childIdsByEntity), mailIds].flat());

  return {
    person: { ...values, recordIds },
    people: matches.people,
    childIdsByEntity,
    sharedNames,
  };
}
