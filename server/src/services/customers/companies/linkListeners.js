import { chunk } from 'es-toolkit';
import { cast, col, fn } from 'sequelize';
import { Contact } from '../../../models/Contact.js';
import { Lead } from '../../../models/Lead.js';
import { Opportunity } from '../../../models/Opportunity.js';
import { Ticket } from '../../../models/Ticket.js';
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

async function linkRecords(context, model, records, getCompanyId) {
  for (const batch of chunk(records.filter(getCompanyId), BULK_BATCH_SIZE)) {
    const condition = { id: batch.map((record) => record.id), companyId: null };
    const companyId = buildCompanyIdExpression(batch, getCompanyId);
    await updateRecords(context, model, condition, { companyId });
  }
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

/** A company that is created, or gets another name or domain, takes the people who have none. */
export async function linkMatchingPeople(context, companyEvents) {
  const companies = companyEvents
    .filter(({ op }) => op !== 'delete')
    .filter(({ before, after }) => before?.name !== after.name || before.domain !== after.domain)
    .map((event) => event.after);
  if (companies.length === 0) {
    return;
  }

  const { findCompanyId } = createCompanyLookup(companies);
  for (const model of [Lead, Contact]) {
    const people = await findUnlinkedPeople(context, model, companies);
    await linkRecords(context, model, people, findCompanyId);
  }
}

/** A contact who joins a company brings those of their opportunities and tickets that have none. */
export async function linkContactRecords(context, contactEvents) {
  const companyIdsByContactId = new Map(
    contactEvents
      .filter(({ op }) => op === 'update')
      .filter(({ before, after }) => after.companyId && after.companyId !== before.companyId)
      .map(({ after }) => [after.id, after.companyId]),
  );
  if (companyIdsByContactId.size === 0) {
    return;
  }

  const condition = { contactId: [...companyIdsByContactId.keys()], companyId: null };
  const getCompanyId = (record) => companyIdsByContactId.get(record.contactId);
  for (const model of [Opportunity, Ticket]) {
    await linkRecords(context, model, await findRecords(context, model, condition), getCompanyId);
  }
}
