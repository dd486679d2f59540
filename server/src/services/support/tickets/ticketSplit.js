import { intersection, pick } from 'es-toolkit';
import { ConflictError, NotFoundError } from '../../../errors.js';
import { Ticket } from '../../../models/Ticket.js';
import { TicketMessage } from '../../../models/TicketMessage.js';
import { truncateName } from '../../core/records/normalization.js';
import { countRecords, getRecord, saveRecordChanges } from '../../core/records/recordStore.js';
import { addTimelineEvents } from '../../core/timeline/activities.js';
import { findOrCreateContact } from '../../customers/contacts/contacts.js';
import { lockMessage } from '../../mail/messages/messageStore.js';
import { applyDeliveryStatusToTicket } from './replyDelivery.js';
import { insertTicket, publishTicketCreation } from './tickets.js';

/** A received message belongs to its sender, who can be another person than the ticket's customer. */
async function resolveContactId(context, sourceTicket, { direction, mail }) {
  const email = direction === 'in' && (mail.replyTo ?? mail.address);
  if (!email) {
    return sourceTicket.contactId;
  }
  const name = truncateName((!mail.replyTo && mail.name) || email);
  return (await findOrCreateContact(context, { name, email })).id;
}

/** A reply on the new ticket must not reach people who were only on the source's other emails. */
function restrictParticipants(mail) {
  if (!mail?.participants) {
    return mail;
  }
  const { participants, address, otherTo = [], cc = [] } = mail;
  return { ...mail, participants: intersection(participants, [address, ...otherTo, ...cc]) };
}

/** Moves a message to a new ticket, whose due time counts from that message. */
export async function splitTicket(context, { ticketMessageId, ticketId }) {
  const message = await lockMessage(context, { id: ticketMessageId });
  if (!message?.ticketId) {
    throw new NotFoundError(`TicketMessage "${ticketMessageId}" does not exist`);
  }
  const sourceTicket = await getRecord(context, Ticket, message.ticketId, { lock: true });
  if ((await countRecords(context, TicketMessage, { ticketId: sourceTicket.id })) === 1) {
    throw new ConflictError(
      'ONLY_TICKET_MESSAGE',
      `ticketMessageId "${message.id}" is the only message of ticket "${sourceTicket.id}"`,
    );
  }

  const ticket = await insertTicket(context, {
    ...pick(sourceTicket, ['priority', 'source']),
    id: ticketId,
    contactId: await resolveContactId(context, sourceTicket, message),
    subject: truncateName(message.mail?.subject ?? '') || sourceTicket.subject,
    isAutomated: Boolean(message.mail?.isAutomated) || message.mail?.authentication === 'failed',
    isUnread: message.direction === 'in',
    createdAt: message.at,
  });
  await saveRecordChanges(context, TicketMessage, message, {
    ticketId: ticket.id,
    mail: restrictParticipants(message.mail),
  });

  // A new version sends the source's last message to the phones.
  await saveRecordChanges(context, Ticket, sourceTicket, {});
  await applyDeliveryStatusToTicket(context, { ticketId: sourceTicket.id });
  await applyDeliveryStatusToTicket(context, { ticketId: ticket.id });

  await addTimelineEvents(context, 'ticket', [
    { record: sourceTicket, event: { type: 'ticket_split_to', number: ticket.number } },
    { record: ticket, event: { type: 'ticket_split_from', number: sourceTicket.number } },
  ]);
  await publishTicketCreation(context, ticket);
  return getRecord(context, Ticket, ticket.id);
}
