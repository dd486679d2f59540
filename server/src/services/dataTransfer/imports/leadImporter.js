import { compact, pick } from 'es-toolkit';
import { Lead } from '../../../models/Lead.js';
import { addTimelineEvents } from '../../core/timeline/activities.js';
import { completeName } from '../../sales/capture/formFields.js';
import { publishEvent } from '../../core/events/domainEvents.js';
import { buildAssignmentEvent } from '../../sales/leads/leadAssignment.js';
import { getLeadName } from '../../core/people/personNames.js';
import { buildNewLeadValues } from '../../sales/leads/leads.js';
import { routeLeads, saveAssignmentTimes } from '../../sales/leads/routing.js';
import { calculateScore, loadScoringRules } from '../../sales/leads/scoring.js';
import { findRecords, generateRecordId, insertRecords } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { listAssignableMembers } from '../../core/workspaces/memberLookup.js';
import { matchByEmail, matchOwner } from './recordMatching.js';
import { addError, addWarning } from './rowEntries.js';

const NAME_SOURCE_FIELDS = ['firstName', 'lastName', 'fullName', 'email', 'phone', 'company'];

// Our statuses, and the default ones of HubSpot, Salesforce and Meta, as lower-case letters.
const SPELLINGS_BY_STATUS = {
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
  const spelling = (entry.values.status ?? 'new').toLowerCase().replace(/\P{L}/gu, '');
  const status = Object.keys(SPELLINGS_BY_STATUS).find((key) =>
    SPELLINGS_BY_STATUS[key].includes(spelling),
  );
  if (!status) {
    addWarning(entry, 'UNKNOWN_STATUS', 'status');
  }
  return status ?? 'new';
}

function readNames({ fullName, ...values }) {
  // Exports have the whole name beside its parts, and then it adds nothing.
  const repeatsLastName = values.lastName && fullName?.includes(values.lastName);
  return completeName(repeatsLastName ? values : { ...values, fullName });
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

async function scoreLeads(context, leads) {
  const scoringRules = await loadScoringRules(context);
  for (const lead of leads) {
    Object.assign(lead, calculateScore(lead, scoringRules));
  }
}

async function reserveAssignments(context, leads) {
  const assignments = await routeLeads(context, leads);
  await saveAssignmentTimes(context, compact(assignments));
  return assignments;
}

/**
 * Scores the leads, routes those without an owner, and inserts them. Routing commits in its own
 * transaction, so that other new leads do not wait for the batch. A batch that then fails has only
 * advanced the round robin.
 */
async function insertLeads(context, leads) {
  const unownedLeads = leads.filter((lead) => !lead.ownerId);
  const assignments = await runInTransaction(context, async (routingContext) => {
    // The batch takes the scoring lock only after it has this second connection. During a rescore,
    // the requests that wait for that lock can exhaust the pool.
    await scoreLeads(context, leads);
    return reserveAssignments(routingContext, unownedLeads);
  });

  const assignmentEvents = [];
  for (const [index, lead] of unownedLeads.entries()) {
    if (assignments[index]) {
      lead.ownerId = assignments[index].owner.id;
      assignmentEvents.push({ record: lead, event: buildAssignmentEvent(assignments[index]) });
    }
  }

  await insertRecords(context, Lead, leads);
  await addTimelineEvents(context, 'lead', assignmentEvents);
}

async function publishCreationEvents(context, leads) {
  for (const lead of await findRecords(context, Lead, { id: leads.map(({ id }) => id) })) {
    await publishEvent(context, 'lead_created', lead);
  }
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
  await insertLeads(context, newLeads);
  if (importRecord.runWorkflows) {
    await publishCreationEvents(context, newLeads);
  }

  return leads.map((lead, index) => ({
    entry: entries[index],
    record: lead,
    recordId: recordIds[index],
    label: getLeadName(lead),
  }));
}

/** @type {import('./importBatches.js').Importer} */
export const leadImporter = { validateEntry, importEntries };
