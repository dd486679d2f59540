import { DelayedError } from 'bullmq';
import { runBulkJobBatch } from '../services/core/bulkJobs/bulkJobRuns.js';
import { BULK_JOB_QUEUE_NAME, findRunningBulkJobs } from '../services/core/bulkJobs/bulkJobs.js';

async function handleJob(job) {
  if (await runBulkJobBatch(job.data)) {
    // The job goes behind the waiting ones, so that workspaces alternate.
    await job.moveToDelayed(Date.now(), job.token);
    throw new DelayedError();
  }
}

export const bulkJobQueue = {
  name: BULK_JOB_QUEUE_NAME,
  concurrency: 1,
  handleJob,
  findPendingRows: findRunningBulkJobs,
};
