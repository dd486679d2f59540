import { OutgoingMail } from '../../../models/OutgoingMail.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { queryPendingRows } from '../../core/records/pendingRows.js';
import { consumeMailQuota, MailQuotaError } from './mailQuota.js';

export const MAIL_QUEUE_NAME = 'mail';
export const URGENT_MAIL_QUEUE_NAME = 'urgent-mail';

const QUEUED_STATE = { status: 'queued', lastError: null };

/** A message without an `envelope` has one recipient, whose address is `to`. */
export function getEnvelope({ envelope, from, to }) {
  return envelope ?? { from: from.address, to: [to] };
}

/** Members read this text under the message. */
function describeQuotaError({ code, limit }) {
  const reason = `The limit of ${limit.toLocaleString('en-US')} emails a day was reached`;
  return code === 'EMAIL_NOT_VERIFIED'
    ? `${reason}. Confirm your email address to send more`
    : reason;
}

/**
 * Counts the mail against the quota, and returns its `{ status, lastError }`. Past the quota, a
 * member's request is refused. Automatic mail is stored as failed instead, so that the ticket or
 * lead that caused it is kept and a member can retry the mail.
 */
async function applyMailQuota(context, message) {
  try {
    await consumeMailQuota(context, getEnvelope(message).to.length);
    return QUEUED_STATE;
  } catch (error) {
    if (context.actor.type !== 'system' || !(error instanceof MailQuotaError)) {
      throw error;
    }
    return { status: 'failed', lastError: describeQuotaError(error) };
  }
}

function isWrittenByMember({ actor }, message) {
  return actor.type === 'member' && !message.headers?.['Auto-Submitted'];
}

/**
 * Returns the stored mail, whose `status` is "failed" for automatic mail past the quota.
 * @param {import('nodemailer').SendMailOptions} message Must be serializable as JSON. Its `from`
 *   is a Sender of senders.js.
 * @param {{ ticketMessageId?: string, activityId?: string, isUrgent?: boolean,
 *   precondition?: object }} [values] An id names the record whose attachments are sent, and which
 *   receives the delivery status. `precondition` has a MailPrecondition's `name`, and its values.
 */
export async function queueMail(context, message, values = {}) {
  const { workspaceId, transaction } = context;
  const state = workspaceId ? await applyMailQuota(context, message) : QUEUED_STATE;
  const isUrgent = values.isUrgent ?? isWrittenByMember(context, message);

  const { dataValues: mail } = await OutgoingMail.create(
    { ...values, ...state, workspaceId, message, isUrgent },
    { transaction },
  );
  if (mail.status === 'queued') {
    enqueueJobAfterCommit(context, isUrgent ? URGENT_MAIL_QUEUE_NAME : MAIL_QUEUE_NAME, mail);
  }
  return mail;
}

export function findDueMails({ isUrgent }) {
  return queryPendingRows(
    `SELECT id, workspace_id, created_at FROM outgoing_mails
     WHERE status = 'queued' AND is_urgent = $isUrgent
       AND (next_attempt_at IS NULL OR next_attempt_at <= $now)`,
    { isUrgent, now: new Date() },
  );
}
