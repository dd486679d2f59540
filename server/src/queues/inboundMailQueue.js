import { isTransientDatabaseError } from '../errors.js';
import { ServerBusyError } from '../services/core/concurrency/fairSemaphore.js';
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
    const isTransient = isTransientDatabaseError(error) || error instanceof ServerBusyError;
    if (job.attemptsMade + 1 === MAX_ATTEMPT_COUNT && !isTransient) {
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
