import { matchesSchema } from '../../core/records/contractSchemas.js';
import { findAssignableMember } from '../../core/workspaces/memberLookup.js';
import { getWorkspaceDate } from '../../core/workspaces/workspaceTime.js';
import { loadCompanyLookup } from '../../customers/companies/companyLookup.js';
import {
  buildNewOpportunityValues,
  insertOpportunities,
  updateOpportunity,
} from '../../sales/opportunities/opportunities.js';
import { filterFirstPipelineStages, listStages } from '../../sales/opportunities/stages.js';
import { addError, addWarning } from '../importRows/entryIssues.js';
import { readAmount } from './amountFields.js';
import { insertNewContacts, linkContacts, readOpportunityContact } from './opportunityContacts.js';
import { CLOSED_STATUSES, OPPORTUNITY_IMPORT_FIELDS } from './opportunityFields.js';
import { linkPipelines } from './opportunityPipelines.js';

const DEFAULT_LOST_REASON = 'Not given';
const ESTIMATE_HEADER_PATTERN = /expected|estimated|forecast/i;
const OWN_IDENTITY_FIELDS = ['title', 'amount', 'closeDate'];

/** A closed deal's date is the day it closed. An estimate stands in only when it is not ahead. */
function readCloseDate(entry, status, today) {
  const { closeDate, closedDate: closedDates = [] } = entry.values;
  const isClosed = CLOSED_STATUSES.includes(status);
  if (isClosed && closedDates.length > 0) {
    return closedDates.toSorted().at(-1);
  }

  if (!closeDate) {
    addWarning(entry, 'CLOSE_DATE_MISSING');
    return undefined;
  }
  const isEstimate = ESTIMATE_HEADER_PATTERN.test(entry.sources.closeDate.column);
  if (isClosed && isEstimate && closeDate > today) {
    addWarning(entry, 'CLOSE_DATE_IN_FUTURE', 'closeDate');
    return undefined;
  }
  return closeDate;
}

function readValues(entry, { workspace, today }) {
  const { title, stage, lostReason } = entry.values;
  const closedStatus = CLOSED_STATUSES.find((value) => value === stage);
  const status = entry.values.status ?? closedStatus;

  const contact = readOpportunityContact(entry);
  if (!contact) {
    addWarning(entry, 'CONTACT_MISSING');
  }
  if (!title) {
    addError(entry, 'TITLE_REQUIRED');
  }

  return {
    title,
    contact,
    status,
    amount: readAmount(entry, 'amount', workspace.currency),
    stageId: closedStatus ? undefined : stage,
    lostReason: status === 'lost' ? lostReason : undefined,
    closeDate: readCloseDate(entry, status, today),
  };
}

async function linkDrafts(context, drafts) {
  await linkContacts(context, drafts);
  await linkPipelines(context, drafts);
  for (const draft of drafts.filter(({ values }) => !values.contact)) {
    draft.identityFields = OWN_IDENTITY_FIELDS;
  }
}

function buildOpportunity(
  { entry, newValues, pipelineStages },
  { stages, companies, importingMember, today },
) {
  const { status = 'open', contact, lostReason = DEFAULT_LOST_REASON } = newValues;
  // In our own export, whose ids are UUIDs, a deal without an owner is unassigned.
  const isOwnExport = matchesSchema('Id', entry.values.sourceId);

  return buildNewOpportunityValues({
    stageId: (pipelineStages ?? stages).at(CLOSED_STATUSES.includes(entry.values.stage) ? -1 : 0)
      .id,
    closeDate: today,
    ownerId: isOwnExport ? null : (importingMember?.id ?? null),
    companyId: contact?.company ? companies.findCompanyId({ company: contact.company }) : null,
    ...newValues,
    status,
    lostReason: status === 'lost' ? lostReason : null,
  });
}

async function createRecords(context, drafts, { id: importId, memberId }) {
  await insertNewContacts(context, drafts, importId);

  const companyNames = drafts.map(({ values }) => ({ company: values.contact?.company }));
  const lookups = {
    stages: filterFirstPipelineStages(await listStages(context)),
    companies: await loadCompanyLookup(context, companyNames),
    importingMember: await findAssignableMember(context, memberId, 'opportunities.edit'),
    today: getWorkspaceDate(context.workspace, context.editedAt),
  };
  const opportunities = drafts.map((draft) => buildOpportunity(draft, lookups));
  return insertOpportunities(context, opportunities, memberId);
}

/** A deal that the file closes keeps a close date that has passed. */
function updateRecord(context, opportunity, changes) {
  const today = getWorkspaceDate(context.workspace, context.editedAt);
  const [closeDate] = [opportunity.closeDate, today].sort();
  const defaults = CLOSED_STATUSES.includes(changes.status)
    ? { closeDate, lostReason: DEFAULT_LOST_REASON }
    : {};
  return updateOpportunity(context, opportunity, { ...defaults, ...changes });
}

/** @type {import('./importers.js').Importer} */
export const opportunityImporter = {
  entityName: 'opportunities',
  permission: 'records.import',
  nouns: { one: 'deal', other: 'deals' },
  fields: OPPORTUNITY_IMPORT_FIELDS,
  identityFields: ['contactId', ...OWN_IDENTITY_FIELDS],
  matchKey: { fields: ['contactId', 'title', 'amount'] },
  updatableFields: [
    ...OWN_IDENTITY_FIELDS,
    ...['stageId', 'status', 'lostReason', 'ownerId', 'tags', 'customFields'],
  ],
  undoCondition: `NOT EXISTS (
    SELECT 1 FROM quotes WHERE workspace_id = $workspaceId AND opportunity_id = target.id
  )`,
  readValues,
  buildDefaults: () => ({ amount: '0.00' }),
  linkDrafts,
  createRecords,
  updateRecord,
};
