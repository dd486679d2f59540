import { randomUUID } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import { settings } from '../../../config/settings.js';
import { NotFoundError, ValidationError } from '../../../errors.js';
import { OutgoingMail } from '../../../models/OutgoingMail.js';
import { buildMailboxAddress, MAX_MAIL_BYTE_COUNT } from '../mailboxes/mailboxes.js';
import { queueMail } from '../outgoing/outgoingMail.js';
import { deleteRecords, findRecord } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import {
  buildMessageKey,
  findMessage,
  insertMessage,
  lockMessageParent,
  serializeMessage,
  updateMessage,
} from './messageStore.js';
import { assertRecipientHasEmail, getRecipient } from './recipients.js';
import { listThreadEmails } from './conversations.js';

function buildSender({ workspace, actor: { member } }, parent) {
  if (parent.type === 'ticket') {
    return { name: workspace.name, address: buildMailboxAddress(workspace, 'support') };
  }
  const name = member ? `${member.displayName} at ${workspace.name}` : workspace.name;
  return { name, address: buildMailboxAddress(workspace, 'replies') };
}

function buildAddressing(workspace, { name, address, otherTo = [], cc }) {
  return {
    to: [{ name, address }, ...otherTo],
    cc,
    envelope: { from: buildMailboxAddress(workspace, 'bounces'), to: [address, ...otherTo, ...cc] },
  };
}

/** These headers ask the recipient's own responder not to answer (RFC 3834). */
function buildAutomationHeaders(templateKind) {
  return {
    'Auto-Submitted': templateKind === 'auto_response' ? 'auto-replied' : 'auto-generated',
    'X-Auto-Response-Suppress': 'OOF, AutoReply',
  };
}

async function listThreadMessageIds(context, parent, subject) {
  const emails = await listThreadEmails(context, parent, subject);
  return emails.flatMap((email) => email.mailMessageId ?? []).reverse();
}

function assertAttachmentSizeAllowed(attachments) {
  const byteCount = sumBy(attachments, (attachment) => attachment.size);
  if (byteCount > MAX_MAIL_BYTE_COUNT) {
    throw new ValidationError(
      'ATTACHMENTS_TOO_LARGE',
      'attachmentIds',
      `Attachments must total at most ${MAX_MAIL_BYTE_COUNT} bytes, received ${byteCount}`,
    );
  }
}

/**
 * Adds an outgoing message to `parent` and queues its email.
 * @param {object} draft `body` is what members read on the record; `subject`, `text` and `html`
 *   are what `recipient` gets. `templateKind` marks an automatic email. `mailDetails` are further
 *   fields of the message's `mail`.
 */
export async function queueMessage(context, parent, draft) {
  const { id = randomUUID(), recipient, subject, cc = [], templateKind } = draft;
  assertRecipientHasEmail(recipient);

  const references = await listThreadMessageIds(context, parent, subject);
  const message = await insertMessage(context, parent, {
    id,
    direction: 'out',
    body: draft.body,
    attachmentIds: draft.attachmentIds,
    mail: {
      subject,
      name: recipient.name,
      address: recipient.email.toLowerCase(),
      cc,
      isAutomated: Boolean(templateKind),
      templateKind,
      ...draft.mailDetails,
    },
    mailMessageId: `<${randomUUID()}@${settings.mailDomain}>`,
    deliveryStatus: 'queued',
  });
  assertAttachmentSizeAllowed(message.attachments);

  const mailOptions = {
    from: buildSender(context, parent),
    ...buildAddressing(context.workspace, message.mail),
    messageId: message.mailMessageId,
    inReplyTo: references.at(-1),
    references,
    headers: { ...(templateKind && buildAutomationHeaders(templateKind)), ...draft.headers },
    subject,
    text: draft.text,
    html: draft.html,
  };
  const { status, lastError } = await queueMail(context, mailOptions, buildMessageKey(message));
  return status === 'failed'
    ? updateMessage(context, message, { deliveryStatus: status, deliveryError: lastError })
    : message;
}

/** The address is read again, because correcting it is the usual remedy for a bounce. */
async function requeueMessage(context, parent, message) {
  const recipient = await getRecipient(context, parent);
  assertRecipientHasEmail(recipient);
  const mail = { ...message.mail, name: recipient.name, address: recipient.email.toLowerCase() };

  const messageKey = buildMessageKey(message);
  const failedMail = await findRecord(context, OutgoingMail, messageKey);
  if (!failedMail) {
    // The bounce arrived after the sent copy was pruned.
    throw new NotFoundError(`The email of message "${message.id}" is no longer stored`);
  }

  await deleteRecords(context, OutgoingMail, messageKey);
  await queueMail(
    context,
    { ...failedMail.message, ...buildAddressing(context.workspace, mail) },
    messageKey,
  );

  return updateMessage(context, message, { mail, deliveryStatus: 'queued', deliveryError: null });
}

/** A message that is not failed stays unchanged, so a repeated request sends nothing. */
export function retryMessage(requestContext, id) {
  return runInTransaction(requestContext, async (context) => {
    const message = await findMessage(context, { id, direction: 'out' }, { lock: true });
    if (!message) {
      throw new NotFoundError(`Outgoing message "${id}" does not exist`);
    }
    const parent = await lockMessageParent(context, message);

    const isFailed = message.deliveryStatus === 'failed';
    return serializeMessage(
      context,
      isFailed ? await requeueMessage(context, parent, message) : message,
    );
  });
}
