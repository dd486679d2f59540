import { Contact } from '../../../models/Contact.js';
import { Ticket } from '../../../models/Ticket.js';
import { TicketMessage } from '../../../models/TicketMessage.js';
import { assertPermission } from '../../core/access/permissions.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import {
  countRecords,
  deleteRecords,
  findRecord,
  getRecord,
} from '../../core/records/recordStore.js';
import { buildReferenceCondition, listReferencesTo } from '../../core/records/references.js';
import { insertHeldMail } from '../../mail/inbound/heldMails.js';
import { blockSender, unblockSender } from './blockedSenders.js';
import { archiveTicket, restoreTicket } from './spamArchive.js';

async function isContactUnused(context, contact) {
  const { leadId, importId, ownerId, phone, address, jobTitle, tags, otherEmails } = contact;
  const details = [leadId, importId, ownerId, phone, address, jobTitle, ...tags, ...otherEmails];
  if (details.some(Boolean) || Object.keys(contact.customFields).length > 0) {
    return false;
  }

  const entity = findEntity('contacts');
  for (const reference of listReferencesTo(entity)) {
    const where = buildReferenceCondition(reference, entity, [contact.id]);
    if ((await countRecords(context, reference.model, where)) > 0) {
      return false;
    }
  }
  return true;
}

/** Replaces the ticket with a held mail that has the id `id`, and blocks its first sender. */
export async function markTicketAsSpam(context, { id, ticketId }) {
  // The sender's next mail locks the contact before the ticket, so the same order prevents a deadlock.
  const { contactId } = await getRecord(context, Ticket, ticketId);
  await findRecord(context, Contact, { id: contactId }, { lock: true });

  const ticket = await getRecord(context, Ticket, ticketId, { lock: true });
  const contact = await getRecord(context, Contact, ticket.contactId, { lock: true });
  const where = { ticketId, direction: 'in' };
  const { mail, body = '' } =
    (await findRecord(context, TicketMessage, where, { order: ['at'] })) ?? {};
  const address = mail?.replyTo ?? mail?.address ?? null;

  const heldMail = await insertHeldMail(context, {
    id,
    mailbox: 'support',
    reason: 'marked_spam',
    author: { name: contact.name, address },
    subject: ticket.subject,
    body,
  });
  await archiveTicket(context, heldMail.id, ticket);
  await deleteRecords(context, Ticket, { id: ticketId });

  // A forged address belongs to someone else.
  if (address && mail.authentication !== 'failed') {
    await blockSender(context, address);
  }
  if (await isContactUnused(context, contact)) {
    await deleteRecords(context, Contact, { id: contact.id });
  }
  return heldMail;
}

export async function releaseSpam(context, heldMail) {
  if (heldMail.mailbox === 'support') {
    await unblockSender(context, heldMail);
  }
  if (heldMail.reason === 'marked_spam') {
    await restoreTicket(context, heldMail.id);
  }
}

/** @type {import('../../core/bulkJobs/bulkActions.js').BulkAction} */
export const SPAM_BULK_ACTION = {
  type: 'mark_spam',
  entityNames: ['tickets'],
  validateRequest: (context) => assertPermission(context, 'tickets.edit'),
  applyAction(context, _entity, ticket) {
    assertPermission(context, 'tickets.edit');
    return markTicketAsSpam(context, { ticketId: ticket.id });
  },
};
