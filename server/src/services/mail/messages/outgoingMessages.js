import { randomUUID } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import { settings } from '../../../config/settings.js';
import { ValidationError } from '../../../errors.js';
import { markImagesMailed } from '../../core/brand/images.js';
import { MAX_ATTACHMENT_BYTE_COUNT } from '../../core/files/attachments.js';
import { buildMailboxAddress } from '../mailboxes/mailboxes.js';
import { queueMail } from '../outgoing/outgoingMail.js';
import { buildSalesSender, buildSupportSender } from '../outgoing/senders.js';
import { buildDelivery, saveDeliveries } from './messageDeliveries.js';
import { buildMessageKey, insertMessage } from './messageStore.js';
import { assertRecipientHasEmail, getRecipient } from './recipients.js';
import { listThreadEmails } from './conversations.js';

function buildSender({ workspace, actor }, parent) {
  return parent.type === 'ticket'
    ? buildSupportSender(workspace)
    : buildSalesSender(workspace, actor.member);
}

export function buildAddressing(workspace, { name, address, otherTo = [], cc }) {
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
  if (byteCount > MAX_ATTACHMENT_BYTE_COUNT) {
    throw new ValidationError(
      'ATTACHMENTS_TOO_LARGE',
      'attachmentIds',
      `Attachments must total at most ${MAX_ATTACHMENT_BYTE_COUNT} bytes, received ${byteCount}`,
    );
  }
}

/**
 * Adds an outgoing message to `parent` and queues its email.
 * @param {object} draft `body` is what members read on the record; `subject`, `text` and `html`
 *   are what `recipient` gets. `templateKind` marks an automatic email. `mailDetails` are further
 *   fields of the message's `mail`. `sender` and `references` replace those of the acting member
 *   and of the subject's thread. `precondition` is as for queueMail.
 */
export async function queueMessage(context, parent, draft) {
  const { id = randomUUID(), recipient, subject, cc = [], templateKind } = draft;
  assertRecipientHasEmail(recipient);

  const references = draft.references ?? (await listThreadMessageIds(context, parent, subject));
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
  await markImagesMailed(context, draft.html ?? '');

  const mailOptions = {
    from: draft.sender ?? buildSender(context, parent),
    ...buildAddressing(context.workspace, message.mail),
    messageId: message.mailMessageId,
    inReplyTo: references.at(-1),
    references,
    headers: { ...(templateKind && buildAutomationHeaders(templateKind)), ...draft.headers },
    subject,
    text: draft.text,
    html: draft.html,
    icalEvent: draft.icalEvent,
  };
  const { status, lastError } = await queueMail(context, mailOptions, {
    ...buildMessageKey(message),
    precondition: draft.precondition,
  });
  if (status !== 'failed') {
    return message;
  }

  const failure = { reason: 'limit_reached', response: lastError };
  const outcomes = mailOptions.envelope.to.map((address) =>
    buildDelivery(address, 'failed', failure),
  );
  return saveDeliveries(context, message, outcomes);
}

/** Returns `message.mail` for a retry. Correcting the address is the usual remedy for a bounce. */
export async function readCurrentAddressing(context, parent, message) {
  const recipient = await getRecipient(context, parent);
  assertRecipientHasEmail(recipient);
  return { ...message.mail, name: recipient.name, address: recipient.email.toLowerCase() };
}
