import { isEqual, pick, uniq } from 'es-toolkit';
import { Ticket } from '../../../models/Ticket.js';
import { findRecords, writeDerivedValues } from '../../core/records/recordStore.js';

// The fields that companyFacts.js reads.
const SUMMARIZED_FIELDS_BY_ENTITY = {
  leads: ['companyId'],
  contacts: ['companyId'],
  opportunities: ['companyId', 'title', 'amount', 'stageId', 'status', 'ownerId'],
  tickets: ['companyId', 'subject', 'type', 'priority', 'status', 'contactId', 'dueAt'],
};

/** Puts the companies' summaries in the change feed. Id order prevents a deadlock. */
async function markSummariesChanged(context, companyIds) {
  const ids = uniq(companyIds.filter(Boolean));
  if (ids.length === 0) {
    return;
  }
  await writeDerivedValues(
    context,
    `INSERT INTO company_summaries (workspace_id, id)
     SELECT $workspaceId, id FROM unnest($ids::uuid[]) AS id ORDER BY id
     ON CONFLICT (workspace_id, id) DO UPDATE SET updated_at = now()`,
    { ids },
  );
}

function isSummarizedChange({ entity, op, before, after }) {
  const fields = SUMMARIZED_FIELDS_BY_ENTITY[entity];
  if (op === 'update') {
    return !isEqual(pick(before, fields), pick(after, fields));
  }
  // A new lead or contact has no campaign clicks.
  return !['leads', 'contacts'].includes(entity) || op === 'delete';
}

function markRecordCompaniesChanged(context, events) {
  const companyIds = events
    .filter(isSummarizedChange)
    .flatMap(({ before, after }) => [before?.companyId, after?.companyId]);
  return markSummariesChanged(context, companyIds);
}

async function markSurveyCompaniesChanged(context, events) {
  const ticketIds = events
    .filter(({ before, after }) => after?.rating && after.rating !== before?.rating)
    .map(({ after }) => after.ticketId);
  if (ticketIds.length === 0) {
    return;
  }

  const tickets = await findRecords(context, Ticket, { id: ticketIds });
  const companyIds = tickets.map((ticket) => ticket.companyId);
  await markSummariesChanged(context, companyIds);
}

export function markPersonCompanyChanged(context, person) {
  return markSummariesChanged(context, [person.companyId]);
}

export const summaryChangeListeners = [
  {
    entityNames: Object.keys(SUMMARIZED_FIELDS_BY_ENTITY),
    handleChanges: markRecordCompaniesChanged,
  },
  { entityNames: ['surveys'], handleChanges: markSurveyCompaniesChanged },
];
