import { max } from 'date-fns/max';
import { Ticket } from '../../../models/Ticket.js';
import { TicketMessage } from '../../../models/TicketMessage.js';
import {
  findRecords,
  getRecord,
  pickChangedValues,
  updateRecords,
} from '../../core/records/recordStore.js';
import { isMessageCancelled } from '../../mail/messages/messageDeliveries.js';

function isFailed(message) {
  return message.deliveryStatus === 'failed' && !isMessageCancelled(message);
}

function countsAsResponse(message) {
  return !message.mail.isAutomated && !isFailed(message);
}

/** A retried reply counts from its retry, which is later than its own time. */
function getFirstResponseTime(context, ticket, messages) {
  const firstResponse = messages.find(countsAsResponse);
  return firstResponse ? max([firstResponse.at, ticket.firstResponseAt ?? context.editedAt]) : null;
}

/** A failed message marks its ticket until a retry or a later reply, and is no first response. */
export async function applyDeliveryStatusToTicket(context, { ticketId }) {
  if (!ticketId) {
    return;
  }
  const ticket = await getRecord(context, Ticket, ticketId, { lock: true });
  const messages = await findRecords(
    context,
    TicketMessage,
    { ticketId, direction: 'out' },
    { attributes: ['at', 'mail', 'deliveryStatus', 'recipientDeliveries'], order: ['at'] },
  );

  const changes = pickChangedValues(ticket, {
    hasFailedDelivery: messages.findLastIndex(isFailed) > messages.findLastIndex(countsAsResponse),
    firstResponseAt: getFirstResponseTime(context, ticket, messages),
  });
  if (Object.keys(changes).length > 0) {
    await updateRecords(context, Ticket, { id: ticketId }, changes);
  }
}
