import { subHours } from 'date-fns/subHours';
import { Op } from 'sequelize';
import { Ticket } from '../../../models/Ticket.js';
import { TicketMessage } from '../../../models/TicketMessage.js';
import { findOrCreateContact } from '../../customers/contacts/contacts.js';
import { sendTemplateEmail } from '../../mail/templates/templateEmails.js';
import { readPhoneNumber } from '../../core/text/phoneNumbers.js';
import { truncateName } from '../../core/records/normalization.js';
import { countRecords, getRecord } from '../../core/records/recordStore.js';
import { findActiveTemplate } from '../../mail/templates/templates.js';
import { insertTicket, publishTicketCreation, updateTicket } from './tickets.js';
import { buildTicketSubject, findContactTicket } from './threading.js';
import { notifyTicketHandlers } from './ticketNotifications.js';
import { REOPENABLE_TICKET_STATUSES } from './ticketStatus.js';
import {
  addFirstMessage,
  addForwardRemark,
  addReceivedMessage,
  findReferencedMessage,
} from '../../mail/inbound/receivedMessages.js';

// A responder that sets no marker and no threading header is recognized by its volume.
const MAX_UNANSWERED_TICKET_COUNT = 3;
const LOOP_DETECTION_HOURS = 24;

/** @type {import('../../mail/delivery/preconditions.js').MailPrecondition} */
export const AUTO_RESPONSE_PRECONDITION = {
  name: 'auto-response',
  isSatisfied: async (context) => Boolean(await findActiveTemplate(context, 'auto_response')),
};

async function isLoopSuspected(context, contact) {
  const ticketCount = await countRecords(context, Ticket, {
    contactId: contact.id,
    source: 'email',
    firstResponseAt: null,
    createdAt: { [Op.gte]: subHours(context.editedAt, LOOP_DETECTION_HOURS) },
  });
  return ticketCount >= MAX_UNANSWERED_TICKET_COUNT;
}

async function openTicketFromMail(context, contact, mail) {
  const ticket = await insertTicket(context, {
    contactId: contact.id,
    subject: buildTicketSubject(mail),
    source: 'email',
    isUnread: true,
    isAutomated:
      mail.isAutomated ||
      mail.authentication === 'failed' ||
      (await isLoopSuspected(context, contact)),
  });
  const parent = { type: 'ticket', record: ticket };
  await addFirstMessage(context, parent, mail);
  await addForwardRemark(context, parent, mail);

  const template = await findActiveTemplate(context, 'auto_response');
  if (template) {
    await sendTemplateEmail(context, parent, template, { name: AUTO_RESPONSE_PRECONDITION.name });
  }
  await publishTicketCreation(context, ticket);
  return ticket;
}

async function appendMailToTicket(context, ticket, mail) {
  const parent = { type: 'ticket', record: ticket };
  await addReceivedMessage(context, parent, mail);
  await addForwardRemark(context, parent, mail);
  if (mail.isAutomated) {
    return ticket;
  }

  // Reopening an unassigned ticket sends its own notification.
  if (ticket.assigneeId || ticket.status !== 'resolved') {
    await notifyTicketHandlers(context, ticket, 'ticket_replied');
  }
  const status = REOPENABLE_TICKET_STATUSES.includes(ticket.status) ? 'open' : ticket.status;
  return updateTicket(context, ticket, { status, isUnread: true }, { teamKind: 'ticket_replied' });
}

/**
 * Adds `mail` to the ticket that it continues, or to a new one, and returns the ticket.
 * @param {import('../../mail/inbound/mailRouting.js').ReceivedMail} mail
 */
export async function receiveSupportMail(context, mail) {
  const referencedMessage = await findReferencedMessage(context, TicketMessage, mail);
  if (referencedMessage) {
    const referencedTicket = await getRecord(context, Ticket, referencedMessage.ticketId, {
      lock: true,
    });
    return appendMailToTicket(context, referencedTicket, mail);
  }

  const { name, address } = mail.customer;
  const { phone = '', ...details } = mail.customerDetails;
  const contact = await findOrCreateContact(context, {
    ...details,
    phone: readPhoneNumber(phone)?.text ?? null,
    name: truncateName(name || address || 'Unknown sender'),
    email: address,
  });
  const ticket = await findContactTicket(context, contact, mail);
  return ticket
    ? appendMailToTicket(context, ticket, mail)
    : openTicketFromMail(context, contact, mail);
}
