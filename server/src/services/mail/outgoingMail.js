import { OutgoingMail } from '../../models/OutgoingMail.js';
import { enqueueJobAfterCommit } from '../../queues/jobQueue.js';

export const MAIL_QUEUE_NAME = 'mail';

/**
 * @param {import('nodemailer').SendMailOptions} message Must be serializable as JSON.
 * @param {{ ticketMessageId?: string, activityId?: string }} [messageKey] The record whose
 *   attachments are sent, and which receives the delivery status.
 */
export async function queueMail(context, message, messageKey = {}) {
  const { workspaceId, transaction } = context;
  const { dataValues: mail } = await OutgoingMail.create(
    { ...messageKey, workspaceId, message },
    { transaction },
  );
  enqueueJobAfterCommit(context, MAIL_QUEUE_NAME, mail);
  return mail;
}

export function findQueuedMails() {
  return OutgoingMail.findAll({
    attributes: ['id', 'workspaceId'],
    where: { status: 'queued' },
    raw: true,
  });
}
