import { isTransientDatabaseError } from '../errors.js';
import {
  findQueuedInboundMails,
  INBOUND_MAIL_QUEUE_NAME,
  markInboundMailFailed,
  processInboundMail,
  recoverInboundMail,
} from '../services/mail/inbound/inboundMails.js';

const MAX_ATTEMPT_COUNT = 8;
const RETRY_DELAY_MS = 1000;

async function handleJob(job) {
  try {
    await processInboundMail(job.data);
  } catch (error) {
    if (job.attemptsMade + 1 === MAX_ATTEMPT_COUNT && !isTransientDatabaseError(error)) {
      await recoverInboundMail(job.data).catch(() => markInboundMailFailed(job.data, error));
    }
    throw error;
  }
}

export const inboundMailQueue = {
  name: INBOUND_MAIL_QUEUE_NAME,
  // One job at a time keeps a sender's messages in their order of arrival.
  concurrency: 1,
  jobOptions: {
    attempts: MAX_ATTEMPT_COUNT,
    backoff: { type: 'exponential', delay: RETRY_DELAY_MS },
  },
  handleJob,
  findPendingRows: findQueuedInboundMails,
};
