import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { pick, range } from 'es-toolkit';
import { Activity } from '../../src/models/Activity.js';
import { Opportunity } from '../../src/models/Opportunity.js';
import { PipelineMovement } from '../../src/models/PipelineMovement.js';
import { StageChange } from '../../src/models/StageChange.js';
import {
  generateRecordId,
  insertDerivedRecords,
  insertRecords,
} from '../../src/services/core/records/recordStore.js';
import { getWorkspaceDate } from '../../src/services/core/workspaces/workspaceTime.js';
import { insertContacts } from '../../src/services/customers/contacts/contacts.js';
import {
  buildNewLeadValues,
  insertLeads,
  scoreAndRouteLeads,
} from '../../src/services/sales/leads/leadCreation.js';
import { listStages } from '../../src/services/sales/opportunities/stages.js';
import {
  DISQUALIFY_REASONS,
  PAST_CALLS,
  PAST_LEAD_SOURCES,
  PAST_OPPORTUNITIES,
  PAST_OUTCOMES,
} from './demoHistory.js';
import { buildDemoPerson } from './demoPeople.js';

const HISTORY_AGE_HOURS = 400 * 24;
const FIRST_CLOSE_AGE_DAYS = 362;
const DAYS_BETWEEN_CLOSES = 5.5;

// seedLeads logs the more recent calls.
const MIN_CALL_AGE_DAYS = 90;

const FIRST_LEAD_PERSON_INDEX = 124;
const CUSTOMER_PERSON_INDEXES = range(310, 327);

// The oldest leads, which existed when the autumn campaign was sent.
const CATALOG_LEAD_COUNT = 36;

// One opportunity in this many comes from a lead. The others are repeat business.
const CONVERSION_INTERVAL = 2;

function buildContactValues({ firstName, lastName, ...person }) {
  return { name: `${firstName} ${lastName}`, ...pick(person, ['email', 'phone', 'company']) };
}

function buildPastSale(values, index, owners) {
  const outcome = PAST_OUTCOMES[index % PAST_OUTCOMES.length];
  const closedAt = subDays(
    new Date(),
    Math.round(FIRST_CLOSE_AGE_DAYS - index * DAYS_BETWEEN_CLOSES),
  );

  return {
    ...values,
    ...outcome,
    id: generateRecordId(),
    ownerId: owners[index % owners.length].id,
    openedAt: subDays(closedAt, outcome.durationInDays),
    closedAt,
  };
}

function buildLeadValues({ ownerId, openedAt }, index) {
  const isConverted = index % CONVERSION_INTERVAL === 0;
  const values = buildNewLeadValues({
    ...buildDemoPerson(FIRST_LEAD_PERSON_INDEX + index),
    ownerId,
    source: PAST_LEAD_SOURCES[index % PAST_LEAD_SOURCES.length],
    tags: index < CATALOG_LEAD_COUNT ? ['catalog'] : [],
    status: isConverted ? 'converted' : 'disqualified',
    disqualifyReason: isConverted ? null : DISQUALIFY_REASONS[index % DISQUALIFY_REASONS.length],
  });
  return {
    ...values,
    createdAt: subDays(openedAt, 3),
    updatedAt: openedAt,
    convertedAt: isConverted ? openedAt : null,
  };
}

/** Inserts one lead for each sale, and returns each sale's contact. */
async function insertPeople(context, sales, owners) {
  const customers = await insertContacts(
    context,
    CUSTOMER_PERSON_INDEXES.map((personIndex, index) => ({
      ...buildContactValues(buildDemoPerson(personIndex)),
      ownerId: owners[index % owners.length].id,
      tags: ['standing order'],
    })),
  );

  const drafts = sales.map((sale, index) => ({ values: buildLeadValues(sale, index) }));
  const leads = await insertLeads(context, await scoreAndRouteLeads(context, drafts));
  const leadContacts = await insertContacts(
    context,
    leads
      .filter(({ status }) => status === 'converted')
      .map((lead) => ({
        ...buildContactValues(lead),
        ownerId: lead.ownerId,
        leadId: lead.id,
        createdAt: lead.convertedAt,
        updatedAt: lead.convertedAt,
      })),
  );

  return leads.map(
    ({ id }, index) =>
      leadContacts.find(({ leadId }) => leadId === id) ?? customers[index % customers.length],
  );
}

function listStageChanges({ id, ownerId, openedAt, stageIndex, durationInDays }, stages) {
  return stages.slice(0, stageIndex + 1).map((stage, index) => ({
    opportunityId: id,
    parentOwnerId: ownerId,
    byMemberId: ownerId,
    fromStageId: stages[index - 1]?.id ?? null,
    fromStageName: stages[index - 1]?.name ?? null,
    toStageId: stage.id,
    toStageName: stage.name,
    at: addDays(openedAt, Math.floor((index * durationInDays) / (stageIndex + 1))),
  }));
}

/** One call for each move to a later stage. */
function listCalls(stageChanges) {
  const latestCallAt = subDays(new Date(), MIN_CALL_AGE_DAYS);
  return stageChanges
    .filter(({ fromStageId, at }) => fromStageId && at < latestCallAt)
    .map((stageChange, index) => ({
      ...PAST_CALLS[index % PAST_CALLS.length],
      ...pick(stageChange, ['parentOwnerId', 'byMemberId', 'at']),
      kind: 'call',
      parentType: 'opportunity',
      parentId: stageChange.opportunityId,
    }));
}

function listMovements({ id, ownerId, amount, status, openedAt, closedAt }, pipelineId) {
  const values = { opportunityId: id, ownerId, pipelineId };
  return [
    { ...values, kind: 'added', amount, editedAt: openedAt },
    { ...values, kind: status, amount: `-${amount}`, editedAt: closedAt },
  ];
}

async function insertHistory(context, owners) {
  const stages = await listStages(context);
  const sales = PAST_OPPORTUNITIES.map((values, index) => buildPastSale(values, index, owners));
  const contacts = await insertPeople(context, sales, owners);

  const opportunities = sales.map((sale, index) => ({
    ...pick(sale, ['id', 'title', 'amount', 'ownerId', 'status', 'lostReason']),
    ...pick(contacts[index], ['companyId', 'leadId']),
    contactId: contacts[index].id,
    stageId: stages[sale.stageIndex].id,
    closeDate: getWorkspaceDate(context.workspace, sale.closedAt),
    createdAt: sale.openedAt,
    updatedAt: sale.closedAt,
  }));
  await insertRecords(context, Opportunity, opportunities);

  const stageChanges = sales.flatMap((sale) => listStageChanges(sale, stages));
  await insertDerivedRecords(context, StageChange, stageChanges);
  await insertDerivedRecords(context, Activity, listCalls(stageChanges));
  const movements = sales.flatMap((sale) => listMovements(sale, stages[0].pipelineId));
  await insertDerivedRecords(context, PipelineMovement, movements);
}

/** Inserts the past year in bulk, because replaying each edit would multiply the seeding time. */
export function seedHistory({ members: { maya, jonas, ines }, runAs }) {
  const owners = [jonas, ines, jonas, ines, maya, jonas, ines, jonas, ines];
  return runAs(null, HISTORY_AGE_HOURS, (context) => insertHistory(context, owners));
}
