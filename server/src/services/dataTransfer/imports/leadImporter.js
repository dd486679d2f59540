import { keyBy, pick } from 'es-toolkit';
import { Lead } from '../../../models/Lead.js';
import { deriveNameFields } from '../../sales/capture/formFields.js';
import { getLeadName } from '../../core/people/personNames.js';
import {
  buildNewLeadValues,
  insertLeads,
  scoreAndRouteLeads,
} from '../../sales/leads/leadCreation.js';
import { generateRecordId } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { listAssignableMembers } from '../../core/workspaces/memberLookup.js';
import { matchByEmail, matchOwner } from './recordMatching.js';
import { addError, addWarning } from './rowEntries.js';
import { LEAD_IMPORT_FIELDS } from './leadFields.js';

const NAME_SOURCE_FIELDS = ['firstName', 'lastName', 'fullName', 'email', 'phone', 'company'];

// Our statuses, and the default ones of HubSpot, Salesforce and Meta, as lower-case letters.
const ALIASES_BY_STATUS = {
  new: ['new', 'open', 'notcontacted', 'opennotcontacted', 'created', 'complete', 'intake'],
  contacted: [
    'contacted',
    'working',
    'workingcontacted',
    'inprogress',
    'attemptedtocontact',
    'connected',
    'nurturing',
    'badtiming',
  ],
  qualified: ['qualified', 'opendeal'],
  converted: ['converted', 'closedconverted'],
  disqualified: ['disqualified', 'unqualified', 'notqualified', 'closednotconverted', 'lost'],
};

function readStatus(entry) {
  const normalizedStatus = (entry.values.status ?? 'new').toLowerCase().replace(/\P{L}/gu, '');
  const status = Object.keys(ALIASES_BY_STATUS).find((key) =>
    ALIASES_BY_STATUS[key].includes(normalizedStatus),
  );
  if (!status) {
    addWarning(entry, 'UNKNOWN_STATUS', 'status');
  }
  return status ?? 'new';
}

function readNames({ fullName, ...values }) {
  // Exports have the whole name beside its parts, and then it adds nothing.
  const repeatsLastName = values.lastName && fullName?.includes(values.lastName);
  return deriveNameFields(repeatsLastName ? values : { ...values, fullName });
}

function buildLead(entry, importId, owner) {
  const { values } = entry;
  const status = readStatus(entry);

  return buildNewLeadValues({
    id: generateRecordId(),
    firstName: '',
    lastName: '',
    email: null,
    phone: null,
    company: null,
    ...readNames(pick(values, NAME_SOURCE_FIELDS)),
    ...pick(values, ['tags', 'customFields']),
    source: 'import',
    sourceRef: importId,
    status,
    disqualifyReason: status === 'disqualified' ? (values.disqualifyReason ?? values.status) : null,
    ownerId: owner?.id ?? null,
  });
}

/**
 * Routing commits in its own transaction, so that other new leads do not wait for the batch. A batch
 * that then fails has only advanced the round robin.
 */
async function createImportedLeads(context, { runWorkflows }, leads) {
  const drafts = leads.map((values) => ({ values }));
  // The batch takes the scoring lock only after it has this second connection. During a rescore,
  // the requests that wait for that lock can exhaust the pool.
  const routedDrafts = await runInTransaction(context, (routingContext) =>
    scoreAndRouteLeads(context, drafts, routingContext),
  );

  // Each owner gets one notification when the import completes.
  const importContext = { ...context, skipsNotifications: true, skipsWorkflows: !runWorkflows };
  return insertLeads(importContext, routedDrafts);
}

function validateEntry(entry) {
  if (!NAME_SOURCE_FIELDS.some((field) => entry.values[field])) {
    addError(entry, 'NAME_REQUIRED');
  }
}

async function importEntries(context, importRecord, entries) {
  const members = await listAssignableMembers(context, 'leads.edit');
  const leads = entries.map((entry) =>
    buildLead(entry, importRecord.id, matchOwner(entry, members)),
  );

  const recordIds = await matchByEmail(context, Lead, leads);
  const newLeads = leads.filter((lead, index) => lead.id === recordIds[index]);
  const createdLeads = await createImportedLeads(context, importRecord, newLeads);
  const createdLeadsById = keyBy(createdLeads, (lead) => lead.id);

  return leads.map((lead, index) => ({
    entry: entries[index],
    record: createdLeadsById[lead.id] ?? lead,
    recordId: recordIds[index],
    label: getLeadName(lead),
  }));
}

/** @type {import('./importers.js').Importer} */
export const leadImporter = {
  entityName: 'leads',
  permission: 'leads.import',
  nouns: { one: 'lead', other: 'leads' },
  fields: LEAD_IMPORT_FIELDS,
  matchesOnlyByEmail: true,
  validateEntry,
  importEntries,
};
