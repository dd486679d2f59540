import { useProfile } from '../../api/sessionHooks';
import { useAddContactCompany } from '../../core/companies/hooks';
import { useRecordEdits } from '../../sync/syncHooks';
import { calculateDueValues, listStatusTransitions, predictTimeChanges } from './ticketRules';

function queueTicketUpdate(edits, ticket, changes, workspace) {
  const localValues = predictTimeChanges(ticket, changes, new Date().toISOString(), workspace);
  return edits.updateRecord('tickets', ticket, changes, { localValues });
}

export async function queueStatusChange(edits, ticket, targetStatus, workspace) {
  let previousStatus = ticket.status;
  for (const status of listStatusTransitions(ticket.status, targetStatus)) {
    await queueTicketUpdate(edits, { ...ticket, status: previousStatus }, { status }, workspace);
    previousStatus = status;
  }
}

/** Ticket edits with the values that the server derives, so that they also show while offline. */
export function useTicketEdits() {
  const { member, workspace } = useProfile();
  const recordEdits = useRecordEdits();
  const { createRecord, groupEdits } = recordEdits;
  const addContactCompany = useAddContactCompany();

  function createTicket(values) {
    const dueValues = calculateDueValues(new Date().toISOString(), values.priority, workspace);
    const localValues = { ...dueValues, source: 'manual' };
    return createRecord(
      'tickets',
      { ...addContactCompany(values), status: 'new' },
      { localValues },
    );
  }

  function updateTicket(ticket, changes) {
    return queueTicketUpdate(recordEdits, ticket, changes, workspace);
  }

  function updateStatus(ticket, targetStatus) {
    return groupEdits((edits) => queueStatusChange(edits, ticket, targetStatus, workspace));
  }

  function addInternalNote(ticketId, { body, attachments = [] }) {
    const attachmentIds = attachments.map(({ id }) => id);
    const localValues = { at: new Date().toISOString(), byMemberId: member.id, attachments };
    const note = { ticketId, direction: 'internal', body: body.trim(), attachmentIds };
    return createRecord('ticket-messages', note, { localValues });
  }

  return { createTicket, updateTicket, updateStatus, addInternalNote };
}
