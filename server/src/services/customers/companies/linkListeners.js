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

/** Returns SQL for each record's own company id, so that one statement links a whole batch. */
function buildCompanyIdExpression(records, getCompanyId) {
  const companyIdsById = Object.fromEntries(
    records.map((record) => [record.id, getCompanyId(record)]),
  );
  const idText = cast(col('id'), 'text');
  return cast(fn('jsonb_extract_path_text', JSON.stringify(companyIdsById), idText), 'uuid');
}

/** Links one batch of `records`, and returns whether others remain. */
async function linkRecordBatch(context, model, records, getCompanyId) {
  const linkableRecords = records.filter(getCompanyId);
  const batch = linkableRecords.slice(0, BULK_BATCH_SIZE);
  if (batch.length > 0) {
    const condition = { id: batch.map((record) => record.id), companyId: null };
    const companyId = buildCompanyIdExpression(batch, getCompanyId);
    await updateRecords(context, model, condition, { companyId });
  }
  return linkableRecords.length > batch.length;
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

async function linkPeopleBatch(context, companies) {
  const { findCompanyId } = createCompanyLookup(companies);
  for (const model of [Lead, Contact]) {
    const people = await findUnlinkedPeople(context, model, companies);
    if (await linkRecordBatch(context, model, people, findCompanyId)) {
      return true;
    }
  }
  return false;
}

export const PEOPLE_LINK_TASK = {
  name: 'link-people',
  async runBatch(context, { companyIds }) {
    const options = { order: ['createdAt', 'id'] };
    const companies = await findRecords(context, Company, { id: companyIds }, options);
    return linkPeopleBatch(context, companies);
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

  if (companies.length > 0 && (await linkPeopleBatch(context, companies))) {
    await queueBatchTask(context, PEOPLE_LINK_TASK, { companyIds: companies.map(({ id }) => id) });
  }
}

async function linkContactRecordBatch(context, contacts) {
  const companyIdsByContactId = new Map(contacts.map(({ id, companyId }) => [id, companyId]));
  const condition = { contactId: [...companyIdsByContactId.keys()], companyId: null };
  const options = { attributes: ['id', 'contactId'] };
  const getCompanyId = (record) => companyIdsByContactId.get(record.contactId);

  for (const model of [Opportunity, Ticket]) {
    const records = await findRecords(context, model, condition, options);
    if (await linkRecordBatch(context, model, records, getCompanyId)) {
      return true;
    }
  }
  return false;
}

export const CONTACT_RECORD_LINK_TASK = {
  name: 'link-contact-records',
  async runBatch(context, { contactIds }) {
    return linkContactRecordBatch(context, await findRecords(context, Contact, { id: contactIds }));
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

  if (contacts.length > 0 && (await linkContactRecordBatch(context, contacts))) {
    const contactIds = contacts.map(({ id }) => id);
    await queueBatchTask(context, CONTACT_RECORD_LINK_TASK, { contactIds });
  }
}
