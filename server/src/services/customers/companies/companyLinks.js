import { NotFoundError } from '../../../errors.js';
import { Company } from '../../../models/Company.js';
import { Contact } from '../../../models/Contact.js';
import { toComparableText } from '../../core/records/normalization.js';
import {
  findRecords,
  generateRecordId,
  getRecord,
  insertRecords,
} from '../../core/records/recordStore.js';
import { acquireWorkspaceLock } from '../../core/records/transactions.js';
import { getBusinessDomain } from './companyDomains.js';
import { loadCompanyLookup } from './companyLookup.js';

const COMPANY_CREATION_LOCK_NAME = 'company-creation';

/** Returns the names of the companies that `records` name in `companyId`, by id. */
async function loadChosenCompanyNames(context, records) {
  const ids = records.flatMap((record) => record.companyId ?? []);
  if (ids.length === 0) {
    return new Map();
  }

  const companies = await findRecords(context, Company, { id: ids });
  const namesById = new Map(companies.map(({ id, name }) => [id, name]));
  const missingId = ids.find((id) => !namesById.has(id));
  if (missingId) {
    throw new NotFoundError(`Company "${missingId}" does not exist`);
  }
  return namesById;
}

function needsNewCompany(lookup, person) {
  return Boolean(person.company) && !lookup.findCompanyId(person);
}

/** Returns a lookup that also has the created companies. */
async function createMissingCompanies(context, contacts) {
  // A concurrent transaction can have created one of them before the lock was granted.
  await acquireWorkspaceLock(context, COMPANY_CREATION_LOCK_NAME);
  const lookup = await loadCompanyLookup(context, contacts);

  const companies = [];
  for (const contact of contacts) {
    if (needsNewCompany(lookup, contact)) {
      const company = {
        id: generateRecordId(),
        name: contact.company,
        domain: getBusinessDomain(contact.email),
        ownerId: contact.ownerId ?? null,
        importId: contact.importId ?? null,
      };
      lookup.addCompany(company);
      companies.push(company);
    }
  }
  await insertRecords(context, Company, companies);
  return lookup;
}

/**
 * The joining rule. Returns `people` with a `companyId`: their explicit one, else that of the company
 * with their email domain, else with their `company` text as its name. A contact's text that matches
 * nothing creates the company; a lead's does not.
 * @param {object} model Lead or Contact.
 * @param {object[]} people Normalized values.
 */
export async function linkPeopleToCompanies(context, model, people) {
  const chosenNamesById = await loadChosenCompanyNames(context, people);
  const unlinkedPeople = people.filter((person) => !person.companyId);

  let lookup = await loadCompanyLookup(context, unlinkedPeople);
  if (model === Contact && unlinkedPeople.some((person) => needsNewCompany(lookup, person))) {
    lookup = await createMissingCompanies(context, unlinkedPeople);
  }

  return people.map((person) => ({
    ...person,
    companyId: person.companyId ?? lookup.findCompanyId(person),
    company: person.company ?? chosenNamesById.get(person.companyId) ?? null,
  }));
}

/**
 * Returns `changes` with what the joining rule derives from them. A new email address does not move
 * a person who has a company, because that company can have been an explicit choice.
 */
export async function addCompanyChanges(context, model, person, changes) {
  if (changes.companyId) {
    const { name } = await getRecord(context, Company, changes.companyId);
    return name === person.company ? changes : { company: name, ...changes };
  }

  const nextPerson = { ...person, ...changes, companyId: null };
  const hasNewName = toComparableText(nextPerson.company) !== toComparableText(person.company);
  const hasNewEmail = Boolean(changes.email ?? changes.otherEmails);
  const appliesRule = person.companyId ? hasNewName && person.company : hasNewName || hasNewEmail;
  if (changes.companyId === null || !appliesRule) {
    return changes;
  }

  const [{ companyId }] = await linkPeopleToCompanies(context, model, [nextPerson]);
  return companyId === person.companyId ? changes : { ...changes, companyId };
}

/** Returns opportunities or tickets with a `companyId`: their explicit one, else their contact's. */
export async function addContactCompanyIds(context, records) {
  await loadChosenCompanyNames(context, records);
  const contacts = await findRecords(
    context,
    Contact,
    { id: records.map((record) => record.contactId) },
    { attributes: ['id', 'companyId'] },
  );

  const companyIdsByContactId = new Map(contacts.map(({ id, companyId }) => [id, companyId]));
  return records.map((record) => ({
    ...record,
    companyId: record.companyId ?? companyIdsByContactId.get(record.contactId) ?? null,
  }));
}

/** Returns the `changes` of an opportunity or a ticket, which moves to its new contact's company. */
export async function addContactCompanyChange(context, record, changes) {
  if (changes.companyId === null || !(changes.companyId || changes.contactId)) {
    return changes;
  }

  const [{ companyId }] = await addContactCompanyIds(context, [
    { contactId: record.contactId, ...changes },
  ]);
  return companyId && companyId !== record.companyId ? { ...changes, companyId } : changes;
}
