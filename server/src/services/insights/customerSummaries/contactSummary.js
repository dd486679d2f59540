import { Contact } from '../../../models/Contact.js';
import { Ticket } from '../../../models/Ticket.js';
import { assertPermission } from '../../core/access/permissions.js';
import { getVisibleOwnerId } from '../../sales/opportunities/opportunityTotals.js';
import { findRecords, getRecord } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { UNRESOLVED_TICKET_STATUSES } from '../../support/tickets/ticketStatus.js';

function listOpenOpportunities(context, contactId) {
  return queryRows(
    context,
    `SELECT deals.id, deals.title, deals.amount, stages.name AS "stageName",
       deals.owner_id AS "ownerId", members.display_name AS "ownerName"
     FROM opportunities AS deals
     JOIN stages ON (stages.workspace_id, stages.id) = (deals.workspace_id, deals.stage_id)
     LEFT JOIN members ON (members.workspace_id, members.id) = (deals.workspace_id, deals.owner_id)
     WHERE deals.workspace_id = $workspaceId AND deals.contact_id = $contactId
       AND deals.status = 'open'
       AND ($visibleOwnerId::uuid IS NULL OR deals.owner_id = $visibleOwnerId)
     ORDER BY deals.amount DESC, deals.id`,
    { contactId, visibleOwnerId: getVisibleOwnerId(context) },
  );
}

function listUnresolvedTickets(context, contactId) {
  return findRecords(
    context,
    Ticket,
    { contactId, status: UNRESOLVED_TICKET_STATUSES },
    { attributes: ['id', 'number', 'subject', 'status'], order: [['number', 'DESC']] },
  );
}

/** Shows sales to support, and support to sales, without access to the full records. */
export async function getContactSummary(context, contactId) {
  assertPermission(context, 'contacts.readSummary');
  await getRecord(context, Contact, contactId);

  return {
    opportunities: await listOpenOpportunities(context, contactId),
    tickets: await listUnresolvedTickets(context, contactId),
  };
}
