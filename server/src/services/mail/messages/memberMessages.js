import { difference, uniq, without } from 'es-toolkit';
import { ConflictError, ValidationError } from '../../../errors.js';
import { publishEvent } from '../../core/events/domainEvents.js';
import { isLocalAddress } from '../mailboxes/mailboxes.js';
import { findSignature } from '../mailboxes/memberMailboxes.js';
import { listInboxAddresses } from '../mailboxes/ownAddresses.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { loadConversation } from './conversations.js';
import {
  assertMessageNotEmpty,
  findMessage,
  lockMessageParent,
  serializeMessage,
} from './messageStore.js';
import { queueMessage } from './outgoingMessages.js';
import { getRecipient } from './recipients.js';
import { buildReplySubject } from './subjects.js';

function buildDefaultSubject({ workspace }, { type, record }) {
  return type === 'ticket' ? buildReplySubject(record.subject) : `Message from ${workspace.name}`;
}

function normalizeAddresses(addresses) {
  return uniq(addresses.map((address) => address.trim().toWellFormed().toLowerCase()));
}

export function assertNoOwnInbox(field, addresses, inboxAddresses) {
  const address = addresses.find(
    (entry) => isLocalAddress(entry) || inboxAddresses.includes(entry),
  );
  if (address) {
    const message = `${field} must not hold an inbox of the workspace, received "${address}"`;
    throw new ValidationError('RECIPIENT_IS_OWN_INBOX', field, message);
  }
}

/** By default a message goes to the record's person, and to the other participants as Cc. */
async function resolveAddressing(context, parent, subject, input) {
  const person = await getRecipient(context, parent);
  const personAddress = person.email?.toLowerCase();
  const conversation = await loadConversation(context, parent, subject);
  const inboxAddresses = await listInboxAddresses(context);

  const to = input.to ? normalizeAddresses(input.to) : [personAddress];
  const defaultCc = difference(conversation.participants, inboxAddresses);
  const cc = difference(normalizeAddresses(input.cc ?? defaultCc), to);
  assertNoOwnInbox('to', without(to, personAddress), inboxAddresses);
  assertNoOwnInbox('cc', cc, inboxAddresses);

  const [mainAddress, ...otherTo] = to;
  const isCustomRecipient = mainAddress !== personAddress;
  return {
    recipient: isCustomRecipient ? { name: '', email: mainAddress } : person,
    cc,
    mailDetails: {
      otherTo,
      isCustomRecipient,
      participants: without([...to, ...cc], personAddress),
      inboxAddresses: conversation.inboxAddresses,
    },
  };
}

/** Emails `input.body` as plain text, with the member's signature and no earlier message. */
export async function addMemberMessage(context, parent, input) {
  const { id, body, attachmentIds } = input;
  assertMessageNotEmpty({ body, attachmentIds });
  const subject = input.subject?.trim().toWellFormed() || buildDefaultSubject(context, parent);
  const signature = await findSignature(context);

  const message = await queueMessage(context, parent, {
    ...(await resolveAddressing(context, parent, subject, input)),
    id,
    subject,
    body,
    // Mail apps recognize a signature by the delimiter "-- " (RFC 3676).
    text: (signature ? `${body.trimEnd()}\n\n-- \n${signature}` : body).toWellFormed(),
    attachmentIds,
  });

  if (parent.type === 'ticket') {
    await publishEvent(context, 'ticket_answered', {
      ticket: parent.record,
      seenMessageIds: input.seenMessageIds,
      ticketStatus: input.ticketStatus,
    });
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
