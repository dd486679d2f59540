import { deliverMail } from '../services/mail/delivery/mailDelivery.js';
import {
  findDueMails,
  MAIL_QUEUE_NAME,
  URGENT_MAIL_QUEUE_NAME,
} from '../services/mail/outgoing/outgoingMail.js';
import { postponeJob } from './jobQueue.js';

async function handleJob(job, { mailTransport }) {
  const nextAttemptAt = await deliverMail(job.data.id, mailTransport);
  if (nextAttemptAt) {
    await postponeJob(job, nextAttemptAt);
  }
}

export const mailQueue = {
  name: MAIL_QUEUE_NAME,
  concurrency: 5,
  handleJob,
  findPendingRows: () => findDueMails({ isUrgent: false }),
};

/** Codes and people's messages have their own workers, so that automatic mail never delays them. */
export const urgentMailQueue = {
  name: URGENT_MAIL_QUEUE_NAME,
  concurrency: 5,
  handleJob,
  findPendingRows: () => findDueMails({ isUrgent: true }),
};
