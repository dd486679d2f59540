import { compact, difference, uniq } from 'es-toolkit';
import { ConflictError, NotFoundError, ValidationError } from '../../../errors.js';
import { HistoryEntry } from '../../../models/HistoryEntry.js';
import { listEmails, listPhones } from '../../core/people/personAddresses.js';
import { isPlaceholderName, joinNames, splitFullName } from '../../core/people/personNames.js';
import { ERASED_PERSON_NAME } from '../../core/records/erasedRecords.js';
import { findRecords } from '../../core/records/recordStore.js';
import {
  findMemberByAddress,
  isOwnInbox,
  loadOwnAddresses,
} from '../../mail/mailboxes/ownAddresses.js';
import { findChildIds, findPeople, listMailIds } from './personRecords.js';
import { listSharedValues } from './sharedValues.js';

/**
 * Who an export or an erasure is about.
 * @typedef {object} Person
 * @property {string[]} emails In lower case.
 * @property {string[]} identifiers The full names, phone numbers and postal addresses that nobody
 *   else in the workspace has. Like `emails`, they show that a text is about the person.
 * @property {string[]} details Values that could also be someone else's, such as a first name. They
 *   are removed only from a text that is about the person.
 * @property {string[]} lastNames Those of `details` that can follow someone else's first name.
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

function listNameParts(name) {
  return name.match(NAME_PART_PATTERN) ?? [];
}

/** Returns the values of a Person except `recordIds`, and the `sharedNames`. */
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
  const splitNames = names.map(splitFullName);
  return {
    emails: [...emails, ...difference(formerEmails, sharedValues)],
    identifiers: difference(identifiers, sharedValues),
    details: uniq([
      ...names,
      ...splitNames.map(joinNames).flatMap(listNameParts),
      ...allStates.flatMap(listPhones),
      ...allStates.flatMap(listAddresses),
    ]),
    lastNames: uniq(
      splitNames.flatMap(({ firstName, lastName }) => (firstName ? listNameParts(lastName) : [])),
    ),
    sharedNames: fullNames.filter((name) => sharedValues.includes(name)),
  };
}

/**
 * Finds the person of an address, or of a lead or contact. An address without any record is still a
 * Person.
 * @returns {Promise<{ person: Person, people: object[], childIdsByEntity: object, sharedNames: string[] }>}
 */
export async function identifyPerson(context, { email, recordId }) {
  if (Boolean(email) === Boolean(recordId)) {
    const message = 'Exactly one of email and recordId is required';
    throw new ValidationError('VALIDATION_FAILED', 'email', message);
  }

  const keys = { emails: compact([email?.trim().toLowerCase()]), ids: compact([recordId]) };
  const ownAddresses = await loadOwnAddresses(context);
  const isCustomerAddress = (address) =>
    !isOwnInbox(ownAddresses, address) && !findMemberByAddress(ownAddresses, address);
  if (!keys.emails.every(isCustomerAddress)) {
    const message = "email must not be an active member's or one of the workspace's inboxes";
    throw new ConflictError('OWN_ADDRESS', message, [{ field: 'email', message }]);
  }

  const matches = await findPeople(context, keys, isCustomerAddress);
  if (recordId && matches.people.length === 0) {
    throw new NotFoundError(`Lead or contact "${recordId}" does not exist`);
  }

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
