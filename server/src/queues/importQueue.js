import { findActiveImports, runImportJob } from '../services/dataTransfer/imports/importJob.js';
import { IMPORT_QUEUE_NAME } from '../services/dataTransfer/imports/imports.js';
import { createYieldFunction } from './jobQueue.js';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 1000;

// An import that resumes refreshes the planner's statistics again.
const TIME_SLICE_MS = 10_000;

function handleJob(job) {
  const remainingAttemptCount = MAX_ATTEMPT_COUNT - job.attemptsMade - 1;
  return runImportJob(job.data, remainingAttemptCount, createYieldFunction(job, TIME_SLICE_MS));
}

export const importQueue = {
  name: IMPORT_QUEUE_NAME,
  concurrency: 2,
  jobOptions: {
    attempts: MAX_ATTEMPT_COUNT,
    backoff: { type: 'exponential', delay: RETRY_DELAY_MS },
  },
  handleJob,
  findPendingRows: findActiveImports,
};
