import { generateId } from '../../utils/ids';
import { calculateDueValues } from './ticketRules';

// Each command also works offline: its effects show on the phone until the server answers.

function buildMessageMove({ id }, ticketId) {
  return { entity: 'ticket-messages', op: 'update', payload: { id, ticketId } };
}

function buildTicketRemoval({ id }) {
  return { entity: 'tickets', op: 'delete', payload: { id } };
}

export function queueMerge(edits, { survivor, duplicate, duplicateMessages }) {
  const payload = { survivorId: survivor.id, duplicateId: duplicate.id };
  const effects = [
    { entity: 'tickets', op: 'update', payload: { id: survivor.id } },
    ...duplicateMessages.map((message) => buildMessageMove(message, survivor.id)),
    buildTicketRemoval(duplicate),
  ];
  return edits.submitCommand('ticket-merges', payload, { record: survivor, effects });
}

/** Returns the new ticket's id. */
export async function queueSplit(edits, { ticket, message, workspace }) {
  const { contactId, priority, source } = ticket;
  const newTicket = {
    id: generateId(),
    subject: message.mail?.subject || ticket.subject,
    status: 'new',
    type: 'inquiry',
    tags: [],
    contactId,
    priority,
    source,
    ...calculateDueValues(message.at, priority, workspace),
  };

  const payload = { ticketMessageId: message.id, ticketId: newTicket.id };
  const effects = [
    { entity: 'tickets', op: 'create', payload: newTicket },
    buildMessageMove(message, newTicket.id),
  ];
  await edits.submitCommand('ticket-splits', payload, { record: message, effects });
  return newTicket.id;
}

/** Returns the id of the held mail that replaces the ticket. */
export async function queueSpamReport(edits, ticket) {
  const payload = { id: generateId(), ticketId: ticket.id };
  const effects = [buildTicketRemoval(ticket)];
  await edits.submitCommand('spam-reports', payload, { record: ticket, effects });
  return payload.id;
}
