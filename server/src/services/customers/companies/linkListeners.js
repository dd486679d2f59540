import { chunk } from 'es-toolkit';
import { cast, col, fn } from 'sequelize';
import { Company } from '../../../models/Company.js';
import { Contact } from '../../../models/Contact.js';
import { Lead } from '../../../models/Lead.js';
import { Opportunity } from '../../../models/Opportunity.js';
import { Ticket } from '../../../models/Ticket.js';
import { queueBatchTask } from '../../core/batchTasks/batchTasks.js';
import { findRecords, updateRecords } from '../../core/records/recordStore.js';
import { BULK_BATCH_SIZE, queryRows } from '../../core/records/transactions.js';
import { createCompanyLookup } from './companyLookup.js';

function listIds(records) {
  return records.map((record) => record.id);
}

/** Returns SQL for each record's own company id, so that one statement links a whole batch. */
function buildCompanyIdExpression(records, getCompanyId) {
  const companyIdsById = Object.fromEntries(
    records.map((record) => [record.id, getCompanyId(record)]),
  );
  const idText = cast(col('id'), 'text');
  return cast(fn('jsonb_extract_path_text', JSON.stringify(companyIdsById), idText), 'uuid');
}

/**
 * Links the first batch of `records`, and returns the ids of each other batch. Their tasks store
 * the ids, so that the search for `records` runs once.
 */
async function linkFirstBatch(context, model, records, getCompanyId) {
  const [batch, ...otherBatches] = chunk(records.filter(getCompanyId), BULK_BATCH_SIZE);
  if (batch) {
    const companyId = buildCompanyIdExpression(batch, getCompanyId);
    await updateRecords(context, model, { id: listIds(batch), companyId: null }, { companyId });
  }
  return otherBatches.map(listIds);
}

/** The subquery hides the length of `$domains`, for which the planner would scan the table. */
function findUnlinkedPeople(context, model, companies) {
  return queryRows(
    context,
    `SELECT id, email, other_emails AS "otherEmails", company FROM ${model.tableName}
     WHERE workspace_id = $workspaceId AND company_id IS NULL AND (
       list_email_domains(other_emails || email) && (SELECT $domains::text[])
       OR lower(company) = ANY(ARRAY(SELECT lower(unnest($names::text[]))))
     )`,
    {
      domains: companies.flatMap((company) => company.domain ?? []),
      names: companies.map((company) => company.name),
    },
  );
}

function findUnlinkedPeopleByIds(context, model, personIds) {
  const attributes = ['id', 'email', 'otherEmails', 'company'];
  return findRecords(context, model, { id: personIds, companyId: null }, { attributes });
}

/** @param {string[]} [personIds] One batch of the matches. Without it, all people are searched. */
async function linkPeople(context, companies, personIds) {
  const { findCompanyId } = createCompanyLookup(companies);
  const companyIds = listIds(companies);

  for (const model of [Lead, Contact]) {
    const people = personIds
      ? await findUnlinkedPeopleByIds(context, model, personIds)
      : await findUnlinkedPeople(context, model, companies);
    for (const batchIds of await linkFirstBatch(context, model, people, findCompanyId)) {
      await queueBatchTask(context, PEOPLE_LINK_TASK, { companyIds, personIds: batchIds });
    }
  }
}

export const PEOPLE_LINK_TASK = {
  name: 'link-people',
  async runBatch(context, { companyIds, personIds }) {
    const options = { order: ['createdAt', 'id'] };
    const companies = await findRecords(context, Company, { id: companyIds }, options);
    await linkPeople(context, companies, personIds);
    return false;
  },
};

/** A company that is created, or gets another name or domain, takes the people who have none. */
export async function linkMatchingPeople(context, companyEvents) {
  // A restore brings back exactly the links that the deletion removed.
  if (context.isRestoration) {
    return;
  }
  const companies = companyEvents
    .filter(({ op }) => op !== 'delete')
    .filter(({ before, after }) => before?.name !== after.name || before.domain !== after.domain)
    .map((event) => event.after);

  if (companies.length > 0) {
    await linkPeople(context, companies);
  }
}

/** @param {string[]} [recordIds] One batch of the contacts' records. Without it, all are read. */
async function linkRecordsOfContacts(context, contacts, recordIds) {
  const companyIdsByContactId = new Map(contacts.map(({ id, companyId }) => [id, companyId]));
  const contactIds = listIds(contacts);
  const condition = { contactId: contactIds, companyId: null, ...(recordIds && { id: recordIds }) };
  const options = { attributes: ['id', 'contactId'] };
  const getCompanyId = (record) => companyIdsByContactId.get(record.contactId);

  for (const model of [Opportunity, Ticket]) {
    const records = await findRecords(context, model, condition, options);
    for (const batchIds of await linkFirstBatch(context, model, records, getCompanyId)) {
      await queueBatchTask(context, CONTACT_RECORD_LINK_TASK, { contactIds, recordIds: batchIds });
    }
  }
}

export const CONTACT_RECORD_LINK_TASK = {
  name: 'link-contact-records',
  async runBatch(context, { contactIds, recordIds }) {
    const contacts = await findRecords(context, Contact, { id: contactIds });
    await linkRecordsOfContacts(context, contacts, recordIds);
    return false;
  },
};

/** A contact who joins a company brings those of their opportunities and tickets that have none. */
export async function linkContactRecords(context, contactEvents) {
  if (context.isRestoration) {
    return;
  }
  const contacts = contactEvents
    .filter(({ op }) => op === 'update')
    .filter(({ before, after }) => after.companyId && after.companyId !== before.companyId)
    .map((event) => event.after);

  if (contacts.length > 0) {
    await linkRecordsOfContacts(context, contacts);
  }
}
