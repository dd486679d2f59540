import { pick } from 'es-toolkit';
import { insertContacts } from '../../customers/contacts/contacts.js';
import {
  buildNewOpportunityValues,
  insertOpportunities,
} from '../../sales/opportunities/opportunities.js';
import { listStages } from '../../sales/opportunities/stages.js';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import { toComparableText } from '../../core/records/normalization.js';
import { generateRecordId } from '../../core/records/recordStore.js';
import { acquireWorkspaceLock, queryRows } from '../../core/records/transactions.js';
import { listAssignableMembers } from '../../core/workspaces/memberLookup.js';
import { getWorkspaceDate } from '../../core/workspaces/workspaceTime.js';
import { matchContacts, readOpportunityContact } from './opportunityContacts.js';
import { matchOwner, resolveDuplicateIds } from './recordMatching.js';
import { addError, addWarning } from './rowEntries.js';
import { OPPORTUNITY_IMPORT_FIELDS } from './opportunityFields.js';

// HubSpot and Salesforce have no status; their stages are "Closed Won" and "Closed Lost".
const STATUS_PATTERN = /^(?:closed[\s_-]*)?(open|won|lost)$/;
const DEFAULT_LOST_REASON = 'Not given';

const amountFormatter = new Intl.NumberFormat('en-US', {
  useGrouping: false,
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

function readAmount({ values }) {
  return amountFormatter.format(values.amount || 0);
}

function parseStatus(text) {
  return STATUS_PATTERN.exec(toComparableText(text))?.[1];
}

function readStatus(entry) {
  const status = parseStatus(entry.values.status);
  if (entry.values.status && !status) {
    addWarning(entry, 'UNKNOWN_STATUS', 'status');
  }
  return status ?? parseStatus(entry.values.stage) ?? 'open';
}

function readStage(entry, stages) {
  const stageText = toComparableText(entry.values.stage);
  const stage = stages.find(({ name }) => toComparableText(name) === stageText);
  if (stage) {
    return stage;
  }
  if (['won', 'lost'].includes(parseStatus(stageText))) {
    return stages.at(-1);
  }

  if (stageText) {
    addWarning(entry, 'UNKNOWN_STAGE', 'stage');
  }
  return stages[0];
}

function buildOpportunity(entry, contactId, { stages, members, defaultOwner, today }) {
  const { values } = entry;
  const status = readStatus(entry);
  if (!values.closeDate) {
    addWarning(entry, 'CLOSE_DATE_MISSING');
  }

  return buildNewOpportunityValues({
    id: generateRecordId(),
    ...pick(values, ['title', 'tags', 'customFields']),
    contactId,
    amount: readAmount(entry),
    stageId: readStage(entry, stages).id,
    status,
    lostReason: status === 'lost' ? (values.lostReason ?? DEFAULT_LOST_REASON) : null,
    closeDate: values.closeDate ?? today,
    ownerId: (matchOwner(entry, members) ?? defaultOwner)?.id ?? null,
  });
}

/** An opportunity duplicates one with the same contact, title, amount and close date. */
async function matchOpportunities(context, opportunities) {
  const matches = await queryRows(
    context,
    `SELECT concat_ws(' ', "contactId", input.amount, "closeDate", lower(input.title)) AS "matchKey", (
       SELECT min(id::text) FROM opportunities
       WHERE workspace_id = $workspaceId AND contact_id = "contactId" AND amount = input.amount
         AND close_date = "closeDate" AND lower(title) = lower(input.title)
     ) AS "storedId"
     FROM json_to_recordset($opportunities)
       AS input (position integer, "contactId" uuid, title text, amount numeric, "closeDate" date)
     ORDER BY position`,
    {
      opportunities: JSON.stringify(
        opportunities.map((values, position) => ({ ...values, position })),
      ),
    },
  );
  return resolveDuplicateIds(opportunities, matches);
}

async function loadLookups(context, { memberId }) {
  const members = await listAssignableMembers(context, 'opportunities.edit');
  return {
    members,
    defaultOwner: members.find((member) => member.id === memberId),
    stages: await listStages(context),
    today: getWorkspaceDate(context.workspace, context.editedAt),
  };
}

function validateEntry(entry) {
  if (!entry.values.title) {
    addError(entry, 'TITLE_REQUIRED');
  }
  if (!matchesSchema('Amount', readAmount(entry))) {
    addError(entry, 'INVALID_AMOUNT', 'amount');
  }
}

async function importEntries(context, importRecord, entries) {
  // No unique index backs these matches, so the lock serializes concurrent imports.
  await acquireWorkspaceLock(context, 'opportunity-import');
  const lookups = await loadLookups(context, importRecord);

  const contacts = entries.map(readOpportunityContact);
  const contactIds = await matchContacts(context, contacts);
  await insertContacts(
    context,
    contacts.filter((contact, index) => contact.id === contactIds[index]),
  );

  const opportunities = entries.map((entry, index) =>
    buildOpportunity(entry, contactIds[index], lookups),
  );
  const recordIds = await matchOpportunities(context, opportunities);
  await insertOpportunities(
    context,
    opportunities.filter(({ id }, index) => id === recordIds[index]),
    importRecord.memberId,
  );

  return opportunities.map((opportunity, index) => ({
    entry: entries[index],
    record: opportunity,
    recordId: recordIds[index],
    label: opportunity.title,
    createdContactId: contacts[index].id === contactIds[index] ? contactIds[index] : null,
  }));
}

/** @type {import('./importers.js').Importer} */
export const opportunityImporter = {
  entityName: 'opportunities',
  permission: 'records.import',
  nouns: { one: 'deal', other: 'deals' },
  fields: OPPORTUNITY_IMPORT_FIELDS,
  validateEntry,
  importEntries,
};
