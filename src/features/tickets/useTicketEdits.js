import { useProfile } from '../../api/sessionHooks';
import { useAddContactCompany } from '../../core/companies/hooks';
import { useRecordEdits } from '../../sync/syncHooks';
import { calculateDueValues, listStatusTransitions, predictTimeChanges } from './ticketRules';

function queueTicketUpdate(edits, ticket, changes) {
  const localValues = predictTimeChanges(ticket, changes, new Date().toISOString());
  return edits.updateRecord('tickets', ticket, changes, { localValues });
}

/** Ticket edits with the values that the server derives, so that they also show while offline. */
export function useTicketEdits() {
  const { member } = useProfile();
  const recordEdits = useRecordEdits();
  const { createRecord, groupEdits } = recordEdits;
  const addContactCompany = useAddContactCompany();

  function createTicket(values) {
    const dueValues = calculateDueValues(new Date().toISOString(), values.priority);
    const localValues = { ...dueValues, source: 'manual' };
    return createRecord(
      'tickets',
      { ...addContactCompany(values), status: 'new' },
      { localValues },
    );
  }

  function updateTicket(ticket, changes) {
    return queueTicketUpdate(recordEdits, ticket, changes);
  }

  function updateStatus(ticket, targetStatus) {
    return groupEdits(async (edits) => {
      let previousStatus = ticket.status;
      for (const status of listStatusTransitions(ticket.status, targetStatus)) {
        await queueTicketUpdate(edits, { ...ticket, status: previousStatus }, { status });
        previousStatus = status;
      }
    });
  }

  function addInternalNote(ticketId, { body, attachments = [] }) {
    const attachmentIds = attachments.map(({ id }) => id);
    const localValues = { at: new Date().toISOString(), byMemberId: member.id, attachments };
    const note = { ticketId, direction: 'internal', body: body.trim(), attachmentIds };
    return createRecord('ticket-messages', note, { localValues });
  }

  return { createTicket, updateTicket, updateStatus, addInternalNote };
}
