import { deliverMail } from '../services/mail/delivery/mailDelivery.js';
import { findQueuedMails, MAIL_QUEUE_NAME } from '../services/mail/outgoing/outgoingMail.js';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 1000;

export const mailQueue = {
  name: MAIL_QUEUE_NAME,
  concurrency: 5,
  jobOptions: {
    attempts: MAX_ATTEMPT_COUNT,
    backoff: { type: 'exponential', delay: RETRY_DELAY_MS },
  },
  handleJob: (job, { mailTransport }) =>
    deliverMail(job.data.id, mailTransport, MAX_ATTEMPT_COUNT - job.attemptsMade - 1),
  findPendingRows: findQueuedMails,
};
