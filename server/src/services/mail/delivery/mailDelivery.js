import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { OutgoingMail } from '../../../models/OutgoingMail.js';
import { createSystemActor } from '../../core/access/actors.js';
import { findMessage, updateMessage } from '../messages/messageStore.js';
import { loadAttachments } from '../../core/files/attachments.js';
import { runInTransaction } from '../../core/records/transactions.js';

const MIN_PERMANENT_RESPONSE_CODE = 500;

// A code or an invitation has no Retry button, so it stays queued this long for the periodic sweep.
const ACCOUNT_MAIL_RETRY_MINUTES = 30;

/** Returns the id of the ticket message or activity that `mail` delivers; null for account mail. */
function getMessageId(mail) {
  return mail.ticketMessageId ?? mail.activityId;
}

function isRecentAccountMail(mail) {
  const ageInMinutes = differenceInMinutes(new Date(), mail.createdAt);
  return !getMessageId(mail) && ageInMinutes < ACCOUNT_MAIL_RETRY_MINUTES;
}

async function loadMailAttachments(mail) {
  const parentId = getMessageId(mail);
  if (!parentId) {
    return [];
  }

  const parentEntity = mail.ticketMessageId ? 'ticket-messages' : 'activities';
  const attachments = await loadAttachments(
    { workspaceId: mail.workspaceId },
    { parentEntity, parentId },
  );
  return attachments.map(({ fileName, contentType, content }) => ({
    filename: fileName,
    contentType,
    content,
  }));
}

async function sendToRelay(message, mailTransport) {
  const { envelope, rejectedErrors = [] } = await mailTransport.sendMail(message);

  // sendMail resolves if the relay accepts any recipient, which can be a CC address alone.
  const recipientError = rejectedErrors.find((error) => error.recipient === envelope.to[0]);
  if (recipientError) {
    throw recipientError;
  }
}

function saveDeliveryResult(mail, status, lastError = null) {
  const messageId = getMessageId(mail);
  // Account mail can hold a verification code, so only mail that can be retried is kept.
  const values = { status, lastError, message: messageId ? mail.message : null };
  const actor = createSystemActor('mail');

  return runInTransaction({ workspaceId: mail.workspaceId, actor }, async (context) => {
    await OutgoingMail.update(values, { where: { id: mail.id }, transaction: context.transaction });

    // A bounce can be processed first, and its "failed" status must stay.
    const message =
      messageId &&
      (await findMessage(context, { id: messageId, deliveryStatus: 'queued' }, { lock: true }));
    if (message) {
      await updateMessage(context, message, { deliveryStatus: status, deliveryError: lastError });
    }
  });
}

/**
 * Rethrows a transient relay error while attempts remain, so that the queue retries the job.
 * Delivery is at least once: a crash between the relay's reply and the status write resends.
 */
export async function deliverMail(mailId, mailTransport, remainingAttemptCount) {
  const mail = await OutgoingMail.findOne({ where: { id: mailId, status: 'queued' }, raw: true });
  if (!mail) {
    return;
  }

  const attachments = await loadMailAttachments(mail);
  try {
    await sendToRelay({ ...mail.message, attachments }, mailTransport);
  } catch (error) {
    const isPermanent = error.responseCode >= MIN_PERMANENT_RESPONSE_CODE;
    if (!isPermanent && (remainingAttemptCount > 0 || isRecentAccountMail(mail))) {
      throw error;
    }
    await saveDeliveryResult(mail, 'failed', error.response ?? error.code ?? error.message);
    return;
  }
  await saveDeliveryResult(mail, 'sent');
}
