import { runBulkJobBatch } from '../services/core/bulkJobs/bulkJobRuns.js';
import { BULK_JOB_QUEUE_NAME, findRunningBulkJobs } from '../services/core/bulkJobs/bulkJobs.js';
import { createYieldFunction } from './jobQueue.js';

async function handleJob(job) {
  const yieldIfDue = createYieldFunction(job);
  while (await runBulkJobBatch(job.data)) {
    await yieldIfDue();
  }
}

export const bulkJobQueue = {
  name: BULK_JOB_QUEUE_NAME,
  concurrency: 1,
  handleJob,
  findPendingRows: findRunningBulkJobs,
};
