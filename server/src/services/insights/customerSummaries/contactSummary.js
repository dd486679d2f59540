import { Contact } from '../../../models/Contact.js';
import { Ticket } from '../../../models/Ticket.js';
import { buildVisibilitySql, getVisibleOwnerId } from '../../core/access/visibility.js';
import { assertPermission } from '../../core/access/permissions.js';
import { findRecords, getRecord } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { UNRESOLVED_TICKET_STATUSES } from '../../support/tickets/ticketStatus.js';

function listOpenOpportunities(context, contactId) {
  return queryRows(
    context,
    `SELECT opportunities.id, title, amount, stages.name AS "stageName",
       owner_id AS "ownerId", members.display_name AS "ownerName"
     FROM opportunities
     JOIN stages ON stages.workspace_id = $workspaceId AND stages.id = stage_id
     LEFT JOIN members ON members.workspace_id = $workspaceId AND members.id = owner_id
     WHERE opportunities.workspace_id = $workspaceId AND contact_id = $contactId AND status = 'open'
       AND ${buildVisibilitySql('owner_id')}
     ORDER BY amount DESC, opportunities.id`,
    { contactId, visibleOwnerId: getVisibleOwnerId(context, 'dashboard.readAll') },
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
