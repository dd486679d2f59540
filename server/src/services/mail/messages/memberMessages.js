import { uniq } from 'es-toolkit';
import { ConflictError } from '../../../errors.js';
import { publishEvent } from '../../core/events/domainEvents.js';
import { isLocalAddress } from '../mailboxes/mailboxes.js';
import { runInTransaction } from '../../core/records/transactions.js';
import {
  assertMessageNotEmpty,
  findMessage,
  listRecentEmails,
  lockMessageParent,
  serializeMessage,
} from './messageStore.js';
import { queueMessage } from './outgoingMessages.js';
import { getRecipient } from './recipients.js';
import { buildReplySubject } from './subjects.js';

// The sender chooses the CC addresses, so one reply must not become a mass mailing.
const MAX_CC_COUNT = 25;

function buildDefaultSubject({ workspace }, { type, record }) {
  return type === 'ticket' ? buildReplySubject(record.subject) : `Message from ${workspace.name}`;
}

/** Lists the other participants in the last message that a person sent to the ticket. */
async function listTicketCcAddresses(context, parent, recipient) {
  const emails = await listRecentEmails(context, parent);
  const lastEmail = emails.find(({ direction, mail }) => direction === 'in' && !mail.isAutomated);
  const addresses = lastEmail
    ? [lastEmail.mail.address, ...lastEmail.mail.cc.slice(0, MAX_CC_COUNT)]
    : [];

  return uniq(addresses).filter(
    (address) => address !== recipient.email?.toLowerCase() && !isLocalAddress(address),
  );
}

/** Emails `body` as plain text, exactly as the member wrote it and with no earlier message. */
export async function addMemberMessage(context, parent, { id, subject, body, attachmentIds }) {
  assertMessageNotEmpty({ body, attachmentIds });
  const recipient = await getRecipient(context, parent);

  const message = await queueMessage(context, parent, {
    id,
    recipient,
    cc: parent.type === 'ticket' ? await listTicketCcAddresses(context, parent, recipient) : [],
    subject: subject?.trim().toWellFormed() || buildDefaultSubject(context, parent),
    body,
    text: body.toWellFormed(),
    attachmentIds,
  });

  if (parent.type === 'ticket') {
    await publishEvent(context, 'ticket_answered', parent.record);
  }
  if (parent.type === 'lead') {
    await publishEvent(context, 'lead_contacted', parent.record);
  }
  return message;
}

/** A repeated `input.id` returns the stored message and sends nothing. */
export function sendMessage(requestContext, input) {
  return runInTransaction(requestContext, async (context) => {
    const parent = await lockMessageParent(context, input);

    const storedMessage = await findMessage(context, { id: input.id, direction: 'out' });
    if (storedMessage && (storedMessage.ticketId ?? storedMessage.parentId) !== parent.record.id) {
      throw new ConflictError('ALREADY_EXISTS', `Message "${input.id}" has another parentId`);
    }
    return serializeMessage(
      context,
      storedMessage ?? (await addMemberMessage(context, parent, input)),
    );
  });
}
