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
import { lockMessage } from '../messages/messageStore.js';
import { getEnvelope } from '../outgoing/outgoingMail.js';
import { resolveSender } from '../outgoing/senders.js';
import { suppressEmail } from '../suppressions/suppressions.js';
import { isHardBounce } from './deliveryFailures.js';
import { findCancellationReason, isConditionalMail } from './preconditions.js';
import { sendToRelay } from './relay.js';
import { getNextAttemptTime, hasRetryPeriodEnded } from './retrySchedule.js';

// Mail without a workspace holds a code, which has expired by this time.
const CODE_RETRY_PERIOD_MS = 30 * millisecondsInMinute;

/** Returns the id of the ticket message or activity that `mail` delivers; null for account mail. */
function getMessageId(mail) {
  return mail.ticketMessageId ?? mail.activityId;
}

function lockMailMessage(context, mail) {
  const id = getMessageId(mail);
  return id && lockMessage(context, { id });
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

/** The headers name every recipient, and the envelope only those who still lack the message. */
async function sendToPendingRecipients(context, mail, mailTransport) {
  const envelope = getEnvelope(mail.message);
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
async function saveAttempt(context, mail, message, { results, relayMessageId }) {
  const { editedAt, transaction } = context;
  const deliveries = results.map(({ address, failure }) =>
    buildDelivery(address, getRecipientStatus(mail, failure, editedAt), failure),
  );
  const changes = buildMailChanges(mail, deliveries, editedAt);
  await OutgoingMail.update(
    { ...changes, relayMessageId: mail.relayMessageId ?? relayMessageId },
    { where: { id: mail.id }, transaction },
  );

  if (message) {
    await saveDeliveries(context, message, deliveries);
    for (const { address } of deliveries.filter(isHardBounce)) {
      await suppressEmail(context, address, 'bounced');
    }
  }
  return changes.nextAttemptAt;
}

/** Returns whether it cancelled the mail. */
async function cancelDisallowedMail(context, mail) {
  const message = await lockMailMessage(context, mail);
  const isMessageDeleted = getMessageId(mail) && !message;
  const reason = isMessageDeleted
    ? 'cancelled'
    : await findCancellationReason(context, mail, message);
  if (!reason) {
    return false;
  }

  const failure = { reason, isPermanent: true, response: null };
  const results = getEnvelope(mail.message).to.map((address) => ({ address, failure }));
  await saveAttempt(context, mail, message, { results, relayMessageId: null });
  return true;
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

  const isCancelled =
    isConditionalMail(mail) &&
    (await runInTransaction(mailContext, (context) => cancelDisallowedMail(context, mail)));
  if (isCancelled) {
    return null;
  }

  const attempt = await sendToPendingRecipients(mailContext, mail, mailTransport);
  return runInTransaction(mailContext, async (context) =>
    saveAttempt(context, mail, await lockMailMessage(context, mail), attempt),
  );
}
