import { Readable } from 'node:stream';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { Attachment } from '../../../models/Attachment.js';
import { OutgoingMail } from '../../../models/OutgoingMail.js';
import { createSystemActor } from '../../core/access/actors.js';
import { listAttachments } from '../../core/files/attachments.js';
import { readContentSlices } from '../../core/files/fileContents.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { buildDelivery, saveDeliveries } from '../messages/messageDeliveries.js';
import { findMessage } from '../messages/messageStore.js';
import { getEnvelope } from '../outgoing/outgoingMail.js';
import { resolveSender } from '../outgoing/senders.js';
import { isPersonSuppressed, suppressEmail } from '../suppressions/suppressions.js';
import { isHardBounce } from './deliveryFailures.js';
import { sendToRelay } from './relay.js';
import { getNextAttemptTime, hasRetryPeriodEnded } from './retrySchedule.js';

// Mail without a workspace holds a code, which has expired by this time.
const CODE_RETRY_PERIOD_MS = 30 * millisecondsInMinute;

const SUPPRESSION_FAILURE = { reason: 'suppressed', isPermanent: true, response: null };

/** Returns the id of the ticket message or activity that `mail` delivers; null for account mail. */
function getMessageId(mail) {
  return mail.ticketMessageId ?? mail.activityId;
}

function findMailContext({ workspaceId }) {
  return workspaceId
    ? findSystemContext(workspaceId, 'mail')
    : { actor: createSystemActor('mail') };
}

async function listMailAttachments(context, mail) {
  const parentId = getMessageId(mail);
  if (!parentId) {
    return [];
  }

  const parentEntity = mail.ticketMessageId ? 'ticket-messages' : 'activities';
  return listAttachments(context, { parentEntity, parentId });
}

function openAttachment(context, attachment) {
  const slices = readContentSlices(context, Attachment, attachment);
  return {
    filename: attachment.fileName,
    contentType: attachment.contentType,
    content: Readable.from(slices, { objectMode: false }),
  };
}

/** Mail with an unsubscribe link has one recipient, who can opt out while it is queued. */
async function isRecipientSuppressed(context, message) {
  if (!message.headers?.['List-Unsubscribe']) {
    return false;
  }
  const [email] = getEnvelope(message).to;
  return isPersonSuppressed(context, { email, otherEmails: [] });
}

/** The headers name every recipient, and the envelope only those who still lack the message. */
async function sendToPendingRecipients(context, mail, mailTransport) {
  const envelope = getEnvelope(mail.message);
  if (await isRecipientSuppressed(context, mail.message)) {
    const results = envelope.to.map((address) => ({ address, failure: SUPPRESSION_FAILURE }));
    return { results, relayMessageId: null };
  }

  const sender = await resolveSender(context, mail.message.from);
  const attachments = await listMailAttachments(context, mail);

  return sendToRelay(context, mailTransport, sender, () => ({
    ...mail.message,
    envelope: { from: envelope.from, to: mail.deferredRecipients ?? envelope.to },
    attachments: attachments.map((attachment) => openAttachment(context, attachment)),
  }));
}

function getRecipientStatus(mail, failure, now) {
  if (!failure) {
    return 'sent';
  }
  const retryPeriodMs = mail.workspaceId ? millisecondsInDay : CODE_RETRY_PERIOD_MS;
  const isFinal = failure.isPermanent || hasRetryPeriodEnded(mail.deferredAt, now, retryPeriodMs);
  return isFinal ? 'failed' : 'queued';
}

function buildMailChanges(mail, deliveries, now) {
  const queuedDeliveries = deliveries.filter(({ status }) => status === 'queued');
  if (queuedDeliveries.length > 0) {
    const deferredAt = mail.deferredAt ?? now;
    return {
      deferredRecipients: queuedDeliveries.map(({ address }) => address),
      deferredAt,
      nextAttemptAt: getNextAttemptTime(deferredAt, now),
    };
  }

  const failedDelivery = deliveries.find(({ status }) => status === 'failed');
  return {
    status: failedDelivery ? 'failed' : 'sent',
    lastError: failedDelivery?.response ?? failedDelivery?.reason ?? null,
    nextAttemptAt: null,
    // Account mail can hold a verification code, so only mail that can be retried is kept.
    message: getMessageId(mail) ? mail.message : null,
  };
}

/** Returns the time of the next attempt, or null. */
async function saveAttempt(context, mail, { results, relayMessageId }) {
  const { editedAt, transaction } = context;
  const deliveries = results.map(({ address, failure }) =>
    buildDelivery(address, getRecipientStatus(mail, failure, editedAt), failure),
  );
  const changes = buildMailChanges(mail, deliveries, editedAt);
  await OutgoingMail.update(
    { ...changes, relayMessageId: mail.relayMessageId ?? relayMessageId },
    { where: { id: mail.id }, transaction },
  );

  const id = getMessageId(mail);
  const message = id && (await findMessage(context, { id }, { lock: true }));
  if (message) {
    await saveDeliveries(context, message, deliveries);
    for (const { address } of deliveries.filter(isHardBounce)) {
      await suppressEmail(context, address, 'bounced');
    }
  }
  return changes.nextAttemptAt;
}

/**
 * Makes one attempt, and returns the time of the next, or null when no recipient is left.
 * Delivery is at least once: a crash between the relay's reply and the status write resends.
 */
export async function deliverMail(mailId, mailTransport) {
  const mail = await OutgoingMail.findOne({ where: { id: mailId, status: 'queued' }, raw: true });
  const mailContext = mail && (await findMailContext(mail));
  if (!mailContext) {
    return null;
  }

  const attempt = await sendToPendingRecipients(mailContext, mail, mailTransport);
  return runInTransaction(mailContext, (context) => saveAttempt(context, mail, attempt));
}
