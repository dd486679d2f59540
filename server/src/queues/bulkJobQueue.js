import { runBulkJobBatch } from '../services/core/bulkJobs/bulkJobRuns.js';
import { BULK_JOB_QUEUE_NAME, findRunningBulkJobs } from '../services/core/bulkJobs/bulkJobs.js';
import { runJobBatches } from './jobQueue.js';

export const bulkJobQueue = {
  name: BULK_JOB_QUEUE_NAME,
  concurrency: 1,
  handleJob: (job) => runJobBatches(job, runBulkJobBatch),
  findPendingRows: findRunningBulkJobs,
};
