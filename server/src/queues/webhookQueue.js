import { addSeconds } from 'date-fns/addSeconds';
import {
  attemptDueBatch,
  findEndpointsWithDueDeliveries,
} from '../services/governance/webhooks/deliveryJob.js';
import { WEBHOOK_QUEUE_NAME } from '../services/governance/webhooks/webhookEndpoints.js';
import { createYieldFunction, postponeJob } from './jobQueue.js';

const RECHECK_DELAY_SECONDS = 1;

async function handleJob(job) {
  const yieldIfDue = createYieldFunction(job);
  let batchCount = 0;
  while (await attemptDueBatch(job.data)) {
    batchCount += 1;
    await yieldIfDue();
  }

  // An event that commits as the job ends cannot enqueue it, and would wait for the next sweep.
  if (batchCount > 0) {
    await postponeJob(job, addSeconds(new Date(), RECHECK_DELAY_SECONDS));
  }
}

// An endpoint has one job, so a slow receiver holds one slot, and no database connection.
export const webhookQueue = {
  name: WEBHOOK_QUEUE_NAME,
  concurrency: 50,
  handleJob,
  findPendingRows: findEndpointsWithDueDeliveries,
};
