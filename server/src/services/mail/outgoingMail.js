import { OutgoingMail } from '../../models/OutgoingMail.js';
import { enqueueJobAfterCommit } from '../../queues/jobQueue.js';

export const MAIL_QUEUE_NAME = 'mail';

/** @param {import('nodemailer').SendMailOptions} message Must be serializable as JSON. */
export async function queueMail(context, message) {
  const { workspaceId, transaction } = context;
  const { dataValues: mail } = await OutgoingMail.create({ workspaceId, message }, { transaction });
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

/** Rethrows a relay error while attempts remain, so that the queue retries the job. */
export async function deliverMail(mailId, mailTransport, remainingAttemptCount) {
  const where = { id: mailId, status: 'queued' };
  const mail = await OutgoingMail.findOne({ where, raw: true });
  if (!mail) {
    return;
  }

  try {
    await mailTransport.sendMail(mail.message);
  } catch (error) {
    if (remainingAttemptCount > 0) {
      throw error;
    }
    await OutgoingMail.update({ status: 'failed', lastError: error.message }, { where });
    return;
  }

  // The message can hold a verification code, so it is not kept after delivery.
  await OutgoingMail.update({ status: 'sent', message: null }, { where });
}
